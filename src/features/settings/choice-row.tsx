import type { LucideIcon } from 'lucide-react-native';
import { ListRow } from '@/components/list-row';
import { RadioList, type Choice } from '@/components/radio-list';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import type { Area } from '@/constants/colors';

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
        <RadioList
          label={title}
          choices={choices}
          value={value}
          onChange={(selectedValue) => {
            onChange(selectedValue);
            close();
          }}
        />
      </Sheet>
    ));
  }

  const selectedLabel = choices.find((choice) => choice.value === value)?.label;
  return <ListRow title={title} subtitle={selectedLabel} icon={icon} area={area} onPress={openChoices} />;
}
