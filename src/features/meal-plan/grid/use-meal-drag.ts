import type { ScrollView, View } from 'react-native';
import {
  measure,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type { LocalDate } from '@/domain/dates';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { calculateScrollVelocity, findSlotIndex, type Point } from './drag-geometry';

// Limits the jump after a dropped frame.
const MAX_FRAME_MS = 50;

type DragPoint = Point & { entryId: string };
type DropTarget = { date: LocalDate; slotIndex: number };

/** The state of a drag, shared by the tiles and rows of one grid. */
export type MealDrag = {
  scrollRef: AnimatedRef<ScrollView>;
  scrollOffset: SharedValue<number>;
  /** The finger's position in the window and the entry that it drags, or null between drags. */
  touchPoint: SharedValue<DragPoint | null>;
  /** The visible cell under the finger. */
  target: SharedValue<DropTarget | null>;
  startDrag: () => void;
  endDrag: () => void;
};

export function useMealDrag(): MealDrag {
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const touchPoint = useSharedValue<DragPoint | null>(null);
  const target = useSharedValue<DropTarget | null>(null);
  const coveredHeight = useBottomOffsets().floatingBar;

  // The library's auto-scroll stops a fixed distance from its own sortable, and costs a frame callback for each.
  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = touchPoint.get();
    if (!point || !timeSincePreviousFrame) return;
    const velocity = calculateScrollVelocity(point, measure(scrollRef), coveredHeight);
    const distance = (velocity * Math.min(timeSincePreviousFrame, MAX_FRAME_MS)) / 1000;
    if (distance !== 0) scrollTo(scrollRef, 0, Math.max(0, scrollOffset.get() + distance), false);
  }, false);

  function endDrag(): void {
    autoScroll.setActive(false);
    touchPoint.set(null);
  }

  return { scrollRef, scrollOffset, touchPoint, target, startDrag: () => autoScroll.setActive(true), endDrag };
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
