import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { ChipSelect } from '@/components/chip-select';
import { Icon } from '@/components/icon';
import type { Option } from '@/components/options';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useInputStyles } from './input-styles';

type Props<Value> = { label: string; options: Option<Value>[]; value: Value; onChange: (value: Value) => unknown };

/** Shows the current option, and opens a sheet with the rest. For a few options use `ChipSelect`. */
export function Select<Value>({ label, options, value, onChange }: Props<Value>) {
  const inputStyles = useInputStyles();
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

  return (
    <Touchable aria-label={`${label}: ${selectedLabel}`} onPress={openOptions} style={[inputStyles.box, styles.row]}>
      <Text style={styles.value}>{selectedLabel}</Text>
      <Icon icon={ChevronDown} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { flexGrow: 1, flexShrink: 1 },
});
