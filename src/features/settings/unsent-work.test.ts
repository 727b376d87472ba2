import { saveLocalValue } from '@/database/local-values';
import { enqueueFeedback } from '@/features/feedback/feedback-queue';
import { LOCAL_PHOTOS } from '@/features/photos/pending-photos';
import { createPantryItem, createRecipe } from '@test/factories/meals';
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

it('counts a photo that has not been uploaded', async () => {
  const store = await createStore();
  await saveRecords(store, 'ownRecipe', [createRecipe({ id: 'soup', ownerId: 'account', imageUrl: null })]);
  const photo = { recipeId: 'soup', fileName: 'soup.jpg', status: 'queued', replacedUrl: null } as const;
  await store.runTransaction((transaction) => saveLocalValue(transaction, LOCAL_PHOTOS, [photo]));

  expect(await describeUnsentWork(store.database)).toContain('1 change and 1 photo');
});
