import { mealSlotValues } from '@/api/generated/schema';

const SLOT_COUNT = mealSlotValues.length;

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
