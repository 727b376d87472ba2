import { View } from 'react-native';
import { chunk } from 'remeda';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import type { Option } from './options';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  columnCount: number;
  value: Value;
  onChange: (value: Value) => unknown;
};

/** For many short options, which would be too busy as chips. */
export function GridSelect<Value>({ label, options, columnCount, value, onChange }: Props<Value>) {
  const styles = useStyles();

  function renderCell(option: Option<Value>) {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <Text variant="bodySmall" weight="bold" align="center" color={isSelected ? 'onPrimary' : 'text'}>
          {option.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(options, columnCount).map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowOptions.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primaryBorder, backgroundColor: colors.primary },
}));
