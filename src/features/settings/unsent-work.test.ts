import { enqueueFeedback } from '@/features/feedback/feedback-queue';
import { createPantryItem } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { describeUnsentWork } from './unsent-work';

it('gives no warning when nothing is unsent', async () => {
  const store = await createStore();

  expect(await describeUnsentWork(store.database)).toBeNull();
});

it('counts unsynced changes and queued feedback', async () => {
  const store = await createStore();
  await saveRecords(store, 'pantryItem', [createPantryItem(), createPantryItem()]);
  await store.runTransaction((transaction) => enqueueFeedback(transaction, 'A widget, please'));

  expect(await describeUnsentWork(store.database)).toBe(
    '2 changes and 1 feedback message are only on this phone and would be lost.'
  );
});
