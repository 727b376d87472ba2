import { range } from 'remeda';
import { createPantryItem } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { listPantryItems } from './repositories/pantry-items';

it('runs a write before the reads that were waiting', async () => {
  const store = await createStore();
  const item = createPantryItem();
  const [firstRead, , , lastRead] = range(0, 4).map(async () => listPantryItems(store.database));
  await firstRead;

  await saveRecords(store, 'pantryItem', [item]);

  expect(await lastRead).toEqual([item]);
});
