import { View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MEASURE_LABELS, RATINGS, type RatingMeasure } from '@/domain/check-in/measures';
import { createThemedStyles } from '@/hooks/use-colors';

type Props = { measure: RatingMeasure; value: number | null; onChange: (value: number | null) => unknown };

/** A tap on the selected rating clears it. */
export function RatingScale({ measure, value, onChange }: Props) {
  const styles = useStyles();
  const { name, scale } = MEASURE_LABELS[measure];
  return (
    <View role="radiogroup" aria-label={name} style={styles.scale}>
      {RATINGS.map((rating) => {
        const isSelected = rating === value;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={`${name} ${rating}`}
            aria-checked={isSelected}
            accessibilityHint={isSelected ? 'Clears this rating' : scale}
            onPress={() => onChange(isSelected ? null : rating)}
            style={styles.target}
          >
            <View style={[styles.rating, isSelected && styles.selected]}>
              <Text weight="bold" align="center" color={isSelected ? 'checkInAccent' : 'textSecondary'}>
                {rating}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { flexDirection: 'row', gap: 6 },
  target: { flex: 1 },
  rating: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.borderMuted,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 2, borderColor: colors.checkInAccent, backgroundColor: colors.checkInTint },
}));
