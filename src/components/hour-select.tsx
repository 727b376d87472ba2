import { View } from 'react-native';
import { chunk, range } from 'remeda';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { formatHour } from '@/domain/date-format';
import { createThemedStyles } from '@/hooks/use-colors';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { Text } from './text';
import { Touchable } from './touchable';

const HOUR_ROWS = chunk(range(0, 24), 6);

type Props = { label: string; value: number; onChange: (hour: number) => unknown };

/** Shows all 24 hours, so that any of them takes one tap. */
export function HourSelect({ label, value, onChange }: Props) {
  const styles = useStyles();
  // Six labels such as "10 AM" would touch in a narrow row.
  const variant = useIsNarrowWindow() ? 'caption' : 'bodySmall';
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {HOUR_ROWS.map((hours) => (
        <View key={hours[0]} style={styles.row}>
          {hours.map((hour) => (
            <Touchable
              key={hour}
              role="radio"
              aria-checked={hour === value}
              onPress={() => onChange(hour)}
              style={[styles.cell, hour === value && styles.selected]}
            >
              <Text
                variant={variant}
                maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
                weight="bold"
                align="center"
                color={hour === value ? 'onPrimary' : 'text'}
              >
                {formatHour(hour)}
              </Text>
            </Touchable>
          ))}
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
