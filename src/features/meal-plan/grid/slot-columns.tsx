import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mealSlotValues, type MealSlot } from '@/api/generated/schema';
import { Text } from '@/components/text';
import { GUTTER } from '@/constants/layout';
import { MEAL_SLOT_LABELS } from '@/domain/labels';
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
      <SlotColumns
        renderSlot={(slot) => (
          <Text
            variant={variant}
            weight="bold"
            color="mealAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {MEAL_SLOT_LABELS[slot]}
          </Text>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1, gap: COLUMN_GAP },
  headings: { marginHorizontal: GUTTER, paddingVertical: 6, borderBottomWidth: 2, borderColor: colors.divider },
  label: { letterSpacing: -0.2 },
}));
