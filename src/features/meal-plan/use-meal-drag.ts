import type { ScrollView, View } from 'react-native';
import {
  measure,
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type { LocalDate } from '@/domain/dates';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { findSlotIndex, type Point } from './drop-target';

/** The state of a drag, shared by the tiles and rows of one grid. */
export type MealDrag = {
  scrollRef: AnimatedRef<ScrollView>;
  scrollOffset: SharedValue<number>;
  /** The finger's position in the window, or null when no tile is being dragged. */
  touchPoint: SharedValue<Point | null>;
  /** The visible cell under the finger. */
  target: SharedValue<{ date: LocalDate; slotIndex: number } | null>;
};

export function useMealDrag(): MealDrag {
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const touchPoint = useSharedValue<Point | null>(null);
  const target = useSharedValue<MealDrag['target']['value']>(null);
  return { scrollRef, scrollOffset, touchPoint, target };
}

/**
 * Keeps `target` current while the finger is over the row that takes the returned ref. The library's own zones follow
 * the tile instead of the finger, and also accept a drop on a cell that the tab bar covers.
 */
export function useDropRow(
  { scrollRef, scrollOffset, touchPoint, target }: MealDrag,
  date: LocalDate
): AnimatedRef<View> {
  const rowRef = useAnimatedRef<View>();
  const coveredHeight = useBottomOffsets().floatingBar;

  useAnimatedReaction(
    // Auto-scroll moves the rows under a resting finger, so the offset is an input too.
    () => ({ point: touchPoint.get(), offset: scrollOffset.get() }),
    ({ point }) => {
      const slotIndex = point && findSlotIndex(point, measure(rowRef), measure(scrollRef), coveredHeight);
      if (slotIndex !== null) target.set({ date, slotIndex });
      else if (target.get()?.date === date) target.set(null);
    }
  );

  return rowRef;
}
