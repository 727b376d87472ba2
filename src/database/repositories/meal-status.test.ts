import { findRecord } from '@/database/record-tables';
import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import type { PlanEntry } from '@/domain/records';
import {
  createIngredient,
  createPantryItem,
  createPlanEntry,
  createRecipe,
  createShoppingItem,
} from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { setMealServings, setMealStatus } from './meal-status';

const recipe = createRecipe({ ingredients: [createIngredient({ name: 'rice', qty: 750, unit: 'g' })] });
const entry = createPlanEntry({ recipe, date: '2027-01-12' });
const pantryItem = createPantryItem({ name: 'rice', qty: 0.5, unit: 'kg' });
const check = createShoppingItem({ name: 'rice', qty: 900, unit: 'g', checkedQty: 400 });

let store: Store;

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'planEntry', [entry]);
  await saveRecords(store, 'pantryItem', [pantryItem]);
  await saveRecords(store, 'shoppingItem', [check]);
});

function setStatus(status: PlanEntry['status'], entryId = entry.id) {
  return writeRecords(store, (writer) => setMealStatus(writer, { entryId, status, weekStart: 1 }));
}

async function readQuantities() {
  return {
    pantryQty: (await findRecord(store.database, 'pantryItem', pantryItem.id))?.qty,
    checkedQty: (await findRecord(store.database, 'shoppingItem', check.id))?.checkedQty,
  };
}

describe('Done', () => {
  it('deducts from the pantry first, then from the check', async () => {
    await setStatus('done');

    expect(await readQuantities()).toEqual({ pantryQty: 0, checkedQty: 150 });
  });

  it('deducts once when it is repeated', async () => {
    await setStatus('done');
    await setStatus('done');

    expect(await readQuantities()).toEqual({ pantryQty: 0, checkedQty: 150 });
  });

  it('leaves a pantry item without a quantity as it is', async () => {
    await saveRecords(store, 'pantryItem', [{ ...pantryItem, qty: null, unit: null }]);

    await setStatus('done');

    expect(await readQuantities()).toEqual({ pantryQty: null, checkedQty: 0 });
  });

  it('leaves the checks of another week alone', async () => {
    await saveRecords(store, 'shoppingItem', [{ ...check, weekStart: '2027-01-18' }]);

    await setStatus('done');

    expect(await readQuantities()).toMatchObject({ checkedQty: 400 });
  });

  it('stores the current version of an own recipe', async () => {
    await saveRecords(store, 'ownRecipe', [{ ...recipe, ownerId: 'account', name: 'Edited name' }]);

    await setStatus('done');

    expect(await findRecord(store.database, 'planEntry', entry.id)).toMatchObject({
      recipeSnapshot: { name: 'Edited name' },
    });
  });
});

it('keeps the current version of an own recipe when its meal is skipped', async () => {
  await saveRecords(store, 'ownRecipe', [{ ...recipe, ownerId: 'account', name: 'Edited name' }]);

  await setStatus('skipped');

  expect(await findRecord(store.database, 'planEntry', entry.id)).toMatchObject({
    recipeSnapshot: { name: 'Edited name' },
  });
});

it('deducts for the corrected servings of a meal that is done', async () => {
  await setStatus('done');

  await writeRecords(store, (writer) => setMealServings(writer, { entryId: entry.id, servings: 1, weekStart: 1 }));

  expect(await readQuantities()).toEqual({ pantryQty: 0.125, checkedQty: 400 });
});

describe('with leftovers', () => {
  const leftovers = createPlanEntry({ recipe, date: '2027-01-13', sourceEntryId: entry.id });

  beforeEach(async () => {
    await saveRecords(store, 'planEntry', [leftovers]);
    await saveRecords(store, 'pantryItem', [{ ...pantryItem, qty: 2 }]);
  });

  it('deducts their servings with the source', async () => {
    await setStatus('done');

    expect(await readQuantities()).toMatchObject({ pantryQty: 0.5 });
  });

  it('deducts for leftovers that were skipped while their source was cooked', async () => {
    await setStatus('skipped', leftovers.id);
    await setStatus('done');

    await setStatus('done', leftovers.id);

    expect(await readQuantities()).toMatchObject({ pantryQty: 0.5 });
  });

  it('does not deduct again for leftovers that were cooked while their source was skipped', async () => {
    await setStatus('skipped');
    await setStatus('done', leftovers.id);

    await setStatus('done');

    expect(await readQuantities()).toMatchObject({ pantryQty: 0.5 });
  });

  it('deducts nothing for the leftovers entry', async () => {
    await setStatus('done', leftovers.id);

    expect(await readQuantities()).toMatchObject({ pantryQty: 2 });
  });
});

describe('leaving Done', () => {
  it.each(['planned', 'skipped', 'eaten_out'] as const)('returns the deductions for the status %s', async (status) => {
    await setStatus('done');

    await setStatus(status);

    expect(await readQuantities()).toEqual({ pantryQty: 0.5, checkedQty: 400 });
  });

  it('returns only what was deducted when the stock fell short', async () => {
    await saveRecords(store, 'shoppingItem', [{ ...check, checkedQty: 100 }]);
    await setStatus('done');

    await setStatus('planned');

    expect(await readQuantities()).toEqual({ pantryQty: 0.5, checkedQty: 100 });
  });

  it('adds to a pantry item that was edited since, in its new unit', async () => {
    await setStatus('done');
    await saveRecords(store, 'pantryItem', [{ ...pantryItem, qty: 100, unit: 'g' }]);

    await setStatus('planned');

    expect(await readQuantities()).toMatchObject({ pantryQty: 600 });
  });

  it('does not restore a pantry item that was deleted since', async () => {
    await setStatus('done');
    await writeRecords(store, (writer) => writer.deleteRecords('pantryItem', [pantryItem.id]));

    await setStatus('planned');

    expect(await findRecord(store.database, 'pantryItem', pantryItem.id)).toBeNull();
  });
});
