import { View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-colors';

const RANGES = [
  { monthCount: 1, label: '1M', description: '1 month' },
  { monthCount: 3, label: '3M', description: '3 months' },
  { monthCount: 12, label: '1Y', description: '1 year' },
  { monthCount: null, label: 'All', description: 'All time' },
];

type Props = { value: number | null | undefined; onChange: (monthCount: number | null) => void };

export function RangeSelect({ value, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Range" style={styles.row}>
      {RANGES.map((range) => (
        <RangeOption key={range.label} range={range} isSelected={range.monthCount === value} onChange={onChange} />
      ))}
    </View>
  );
}

type RangeOptionProps = Pick<Props, 'onChange'> & { range: (typeof RANGES)[number]; isSelected: boolean };

function RangeOption({ range, isSelected, onChange }: RangeOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={range.description}
      aria-checked={isSelected}
      onPress={() => onChange(range.monthCount)}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text
          variant="bodySmall"
          weight="bold"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {range.label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  target: { minWidth: MIN_TOUCH_SIZE, paddingVertical: 4 },
  pill: { minHeight: MIN_TOUCH_SIZE - 8, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  selected: {
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primary,
  },
}));
