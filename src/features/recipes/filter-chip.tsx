import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Chip } from '@/components/chip';
import { ChipSelect } from '@/components/chip-select';
import type { Option } from '@/components/options';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
};

export function ActiveFilterChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return <Chip label={label} aria-label={`Remove filter ${label}`} trailingIcon={X} isSelected onPress={onRemove} />;
}

/** Opens its options in a sheet. Once one is selected, a tap removes it. */
export function FilterChip<Value>({ label, options, value, onChange }: Props<Value>) {
  const openSheet = useSheet();
  const selectedOption = options.find((option) => option.value === value);

  function openOptions(): void {
    void openSheet((close) => (
      <Sheet title={label}>
        <ChipSelect<Value | null>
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

  if (selectedOption) return <ActiveFilterChip label={selectedOption.label} onRemove={() => onChange(null)} />;
  return <Chip label={label} trailingIcon={ChevronDown} onPress={openOptions} />;
}
