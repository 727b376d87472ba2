import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { ListCard } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';
import type { Option } from './options';
import { Touchable } from './touchable';

export type Choice<Value> = Option<Value> & { description?: string };

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
};

export function RadioList<Value>({ label, choices, value, onChange }: Props<Value>) {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <RadioRow
          key={choice.label}
          choice={choice}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ListCard>
  );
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
