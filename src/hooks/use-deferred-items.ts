import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` items, which fill the screen, and then all of them in a background render. It is for
 * a list that is too short or too animated to virtualise.
 */
export function useDeferredItems<Item>(items: Item[], initialCount: number): Item[] {
  const hasPaintedItems = useDeferredValue(items.length > 0, false);
  return hasPaintedItems ? items : items.slice(0, initialCount);
}
