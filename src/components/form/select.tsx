import { ChipSelect } from '@/components/chip-select';
import type { Option } from '@/components/options';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { SelectButton } from './select-button';

type Props<Value> = { label: string; options: Option<Value>[]; value: Value; onChange: (value: Value) => unknown };

/** Shows the current option, and opens a sheet with the rest. For a few options use `ChipSelect`. */
export function Select<Value>({ label, options, value, onChange }: Props<Value>) {
  const openSheet = useSheet();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openOptions(): void {
    void openSheet((close) => (
      <Sheet title={label}>
        <ChipSelect
          label={label}
          options={options}
          value={value}
          onChange={(selectedValue) => {
            onChange(selectedValue);
            close();
          }}
        />
      </Sheet>
    ));
  }

  return <SelectButton label={label} valueText={selectedLabel} onPress={openOptions} />;
}
