import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mealSlotValues, type MealSlot } from '@/api/generated/schema';
import { GUTTER } from '@/constants/layout';
import { SlotHeading } from '@/features/plan-entries/slot-heading';
import { createThemedStyles } from '@/hooks/use-colors';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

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
  // "Breakfast" in capitals is wider than a narrow column.
  const variant = useIsNarrowWindow() ? 'caption' : 'overline';
  return (
    <View aria-hidden style={styles.headings}>
      <SlotColumns renderSlot={(slot) => <SlotHeading slot={slot} variant={variant} style={styles.label} />} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1, gap: COLUMN_GAP },
  headings: { marginHorizontal: GUTTER, paddingVertical: 6, borderBottomWidth: 2, borderColor: colors.divider },
  label: { letterSpacing: -0.2 },
}));
