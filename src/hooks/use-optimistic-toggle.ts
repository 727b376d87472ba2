import { useOptimisticValue } from './use-optimistic-value';

/** Shows a toggled value at once, while `saveValue` stores it. */
export function useOptimisticToggle(
  storedValue: boolean,
  saveValue: (value: boolean) => Promise<boolean>
): [value: boolean, toggleValue: () => Promise<void>] {
  const [value, showValue] = useOptimisticValue(storedValue);
  return [value, () => showValue(!value, saveValue(!value))];
}
