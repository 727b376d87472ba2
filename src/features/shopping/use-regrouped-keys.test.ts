import { act, renderHook } from '@testing-library/react-native';
import { buildShoppingList } from '@/domain/shopping/shopping-list';
import { createShoppingItem } from '@test/factories/meals';
import { useRegroupedKeys } from './use-regrouped-keys';

function buildCheckedLines(names: string[]) {
  return buildShoppingList({ meals: [], shoppingItems: names.map((name) => createShoppingItem({ name })) });
}

jest.useFakeTimers();

it.each([
  [499, 0],
  [500, 2],
])('%d ms after the second of two quick checks, has regrouped %d lines', (elapsedMs, expectedCount) => {
  const { result, rerender } = renderHook(useRegroupedKeys, { initialProps: buildCheckedLines([]) });
  rerender(buildCheckedLines(['onion']));
  act(() => jest.advanceTimersByTime(400));
  rerender(buildCheckedLines(['onion', 'leek']));

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current.size).toBe(expectedCount);
});
