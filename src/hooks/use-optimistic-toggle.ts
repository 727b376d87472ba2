import { useState } from 'react';

/**
 * Shows a toggled value at once, while `saveValue` stores it. The shown value follows `storedValue` whenever that
 * changes, and reverts if `saveValue` resolves to false.
 */
export function useOptimisticToggle(
  storedValue: boolean,
  saveValue: (value: boolean) => Promise<boolean>
): [value: boolean, toggleValue: () => Promise<void>] {
  const [state, setState] = useState({ storedValue, value: storedValue });
  if (state.storedValue !== storedValue) setState({ storedValue, value: storedValue });

  async function toggleValue(): Promise<void> {
    const value = !state.value;
    setState({ storedValue, value });
    if (!(await saveValue(value))) setState({ storedValue, value: storedValue });
  }

  return [state.value, toggleValue];
}
