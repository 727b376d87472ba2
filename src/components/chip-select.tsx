import { StyleSheet, View } from 'react-native';
import { Chip } from './chip';
import type { Option } from './options';

type Props<Value, Selection> = {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Selection;
  onChange: (value: Selection) => unknown;
  /** Fits short options into one row, such as weekdays. */
  isSingleRow?: boolean;
};

export function ChipSelect<Value>({ label, options, value, onChange, isSingleRow }: Props<Value, Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={isSingleRow ? styles.singleRow : styles.wrappingRows}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isStretched={isSingleRow}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function ChipMultiSelect<Value>({ label, options, value, onChange, isSingleRow }: Props<Value, Value[]>) {
  function toggleValue(toggledValue: Value): void {
    onChange(value.includes(toggledValue) ? value.filter((item) => item !== toggledValue) : [...value, toggledValue]);
  }

  return (
    <View role="group" aria-label={label} style={isSingleRow ? styles.singleRow : styles.wrappingRows}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          isStretched={isSingleRow}
          isSelected={value.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, seven full touch targets extend into the gutter on both sides.
  singleRow: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  wrappingRows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
