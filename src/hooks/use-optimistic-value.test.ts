import { act, renderHook } from '@testing-library/react-native';
import { useOptimisticValue } from './use-optimistic-value';

async function showDone(isStored: Promise<boolean>) {
  const view = renderHook(useOptimisticValue<string>, { initialProps: 'planned' });
  const [, showValue] = view.result.current;
  await act(async () => void showValue('done', isStored));
  return view;
}

it('shows the value while its write is running', async () => {
  const { result } = await showDone(new Promise(() => {}));

  expect(result.current[0]).toBe('done');
});

it('keeps the value between its write and the next read', async () => {
  const { result } = await showDone(Promise.resolve(true));

  expect(result.current[0]).toBe('done');
});

it('reverts when the write is not stored', async () => {
  const { result } = await showDone(Promise.resolve(false));

  expect(result.current[0]).toBe('planned');
});

it('follows a new stored value', async () => {
  const { result, rerender } = await showDone(Promise.resolve(true));

  rerender('skipped');

  expect(result.current[0]).toBe('skipped');
});
