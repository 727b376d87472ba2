import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ListCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import type { Option } from '@/components/options';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { Touchable } from '@/components/touchable';
import type { Area } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';

export type Choice<Value> = Option<Value> & { description?: string };

type Props<Value> = {
  title: string;
  /** The subtitle of the sheet. */
  explanation: string;
  icon: LucideIcon;
  area: Area;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Shows the current choice, and opens a sheet in which one tap picks another. */
export function ChoiceRow<Value>({ title, explanation, icon, area, choices, value, onChange }: Props<Value>) {
  const openSheet = useSheet();

  function openChoices(): void {
    void openSheet((close) => (
      <Sheet title={title} subtitle={explanation}>
        <ListCard role="radiogroup" aria-label={title}>
          {choices.map((choice) => (
            <RadioRow
              key={choice.label}
              choice={choice}
              isSelected={choice.value === value}
              onPress={() => {
                onChange(choice.value);
                close();
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    ));
  }

  const selectedLabel = choices.find((choice) => choice.value === value)?.label;
  return <ListRow title={title} subtitle={selectedLabel} icon={icon} area={area} onPress={openChoices} />;
}

type RadioRowProps = { choice: Choice<unknown>; isSelected: boolean; onPress: () => void };

function RadioRow({ choice, isSelected, onPress }: RadioRowProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={14} color="onPrimary" />}
    </View>
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow title={choice.label} subtitle={choice.description} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.borderMuted,
  },
  selected: { borderColor: colors.primaryBorder, backgroundColor: colors.primary },
}));
