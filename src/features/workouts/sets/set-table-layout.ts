import { StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

const MIN_FULL_TABLE_WINDOW_WIDTH = 375;

/** On a narrow phone, or with large text, last time's result moves from its column to a line under the row. */
export function useHasLastTimeColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_FULL_TABLE_WINDOW_WIDTH;
}

/** The widths that the headings and the rows share. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingRight: 10 },
  setNumber: { width: MIN_TOUCH_SIZE, marginRight: -5 },
  lastTime: { flex: 1.5 },
  weightKg: { flex: 1.3, minWidth: MIN_TOUCH_SIZE },
  reps: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  distanceM: { flex: 1.2, minWidth: MIN_TOUCH_SIZE },
  durationSec: { flex: 1.5, minWidth: MIN_TOUCH_SIZE },
  effortValue: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  check: { width: MIN_TOUCH_SIZE },
});
