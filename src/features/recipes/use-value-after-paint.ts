import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame later. Unlike that of `useDeferredValue`, its render cannot be interrupted: FlashList
 * changes its layouts while it renders, and throws if a row that is still on the screen then reports its size.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [paintedValue, setPaintedValue] = useState(value);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPaintedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return paintedValue;
}
