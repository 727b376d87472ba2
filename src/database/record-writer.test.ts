import { createPantryItem } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { listVersions } from './record-versions';
import { writeRecords } from './record-writer';
import { listPantryItems } from './repositories/pantry-items';

it('raises updatedAt above the previous write when the clock went back', async () => {
  const store = await createStore();
  const item = createPantryItem();

  await saveRecords(store, 'pantryItem', [item], 5000);
  await saveRecords(store, 'pantryItem', [item], 1000);

  expect(await listVersions(store.database, 'dirty', 10)).toMatchObject([{ id: item.id, updatedAt: 5001 }]);
});

it('rolls back a failed operation without discarding a concurrent write', async () => {
  const store = await createStore();
  const item = createPantryItem();

  const failedWrite = writeRecords(store, async (writer) => {
    await writer.saveRecord('pantryItem', createPantryItem());
    throw new Error('operation failed');
  });
  await Promise.allSettled([failedWrite, saveRecords(store, 'pantryItem', [item])]);

  expect(await listPantryItems(store.database)).toEqual([item]);
});

it('undoes the creation, the edits and the deletion of one operation', async () => {
  const store = await createStore();
  const items = [createPantryItem({ id: 'deleted' }), createPantryItem({ id: 'edited', qty: 1 })];
  await saveRecords(store, 'pantryItem', items);

  const undoOperation = await writeRecords(store, async (writer) => {
    await writer.saveRecord('pantryItem', createPantryItem({ id: 'created' }));
    await writer.updateRecord('pantryItem', 'edited', { qty: 2 });
    await writer.updateRecord('pantryItem', 'edited', { qty: 3 });
    await writer.deleteRecords('pantryItem', ['deleted']);
  });
  await writeRecords(store, undoOperation);

  expect(await listPantryItems(store.database)).toEqual(items);
});
