import { useState } from 'react';

/** Shows `value` at once, while the write that stores it is running. */
type ShowValue<T> = (value: T, isStored: Promise<boolean>) => Promise<void>;

/** The shown value follows `storedValue` whenever that changes, and reverts to it if a write is not stored. */
export function useOptimisticValue<T>(storedValue: T): [value: T, showValue: ShowValue<T>] {
  const [state, setState] = useState({ storedValue, value: storedValue });
  if (state.storedValue !== storedValue) setState({ storedValue, value: storedValue });

  async function showValue(value: T, isStored: Promise<boolean>): Promise<void> {
    setState({ storedValue, value });
    if (!(await isStored)) setState({ storedValue, value: storedValue });
  }

  return [state.value, showValue];
}
