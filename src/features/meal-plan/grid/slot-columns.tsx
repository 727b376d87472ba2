import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mealSlotValues, type MealSlot } from '@/api/generated/schema';
import { Text } from '@/components/text';
import { GUTTER } from '@/constants/layout';
import { MEAL_SLOT_LABELS } from '@/domain/labels';
import { createThemedStyles } from '@/hooks/use-colors';

export const COLUMN_GAP = 8;

export function SlotColumns({ renderSlot }: { renderSlot: (slot: MealSlot) => ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {mealSlotValues.map((slot) => (
        <View key={slot} style={styles.column}>
          {renderSlot(slot)}
        </View>
      ))}
    </View>
  );
}

/** Hidden from screen readers, because every cell names its own slot. */
export function SlotHeadings() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.headings}>
      <SlotColumns
        renderSlot={(slot) => (
          <View style={styles.heading}>
            <Text variant="overline" color="mealAccent" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {MEAL_SLOT_LABELS[slot]}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1, gap: COLUMN_GAP },
  headings: { marginHorizontal: GUTTER, paddingBottom: 6, borderBottomWidth: 2, borderColor: colors.divider },
  // "Breakfast" is wider than a column on the narrowest phones.
  heading: { marginRight: -COLUMN_GAP },
  label: { letterSpacing: -0.2 },
}));
