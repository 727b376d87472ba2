import { mealSlotValues } from '@/api/generated/schema';

const SLOT_COUNT = mealSlotValues.length;
// Auto-scroll begins this far inside each edge of the visible grid, and reaches full speed as far outside it.
const SCROLL_EDGE = 56;
const MAX_SCROLL_POINTS_PER_SEC = 900;

export type Point = { x: number; y: number };

type Bounds = { pageX: number; pageY: number; width: number; height: number };

/** Returns the column of `row` at `point`, or null outside `row` or the part of `viewport` above `coveredHeight`. */
export function findSlotIndex(
  point: Point,
  row: Bounds | null,
  viewport: Bounds | null,
  coveredHeight: number
): number | null {
  'worklet';
  if (!row || !viewport) return null;
  const top = Math.max(row.pageY, viewport.pageY);
  const bottom = Math.min(row.pageY + row.height, viewport.pageY + viewport.height - coveredHeight);
  const slotIndex = Math.floor(((point.x - row.pageX) / row.width) * SLOT_COUNT);
  const isInside = point.y >= top && point.y < bottom && slotIndex >= 0 && slotIndex < SLOT_COUNT;
  return isInside ? slotIndex : null;
}

/** Returns the auto-scroll velocity for a finger at `point`, in points per second. Negative values scroll up. */
export function calculateScrollVelocity(point: Point, viewport: Bounds | null, coveredHeight: number): number {
  'worklet';
  if (!viewport) return 0;
  const top = viewport.pageY + SCROLL_EDGE;
  const bottom = viewport.pageY + viewport.height - coveredHeight - SCROLL_EDGE;
  const distance = point.y < top ? point.y - top : Math.max(0, point.y - bottom);
  return MAX_SCROLL_POINTS_PER_SEC * Math.max(-1, Math.min(1, distance / (2 * SCROLL_EDGE)));
}
