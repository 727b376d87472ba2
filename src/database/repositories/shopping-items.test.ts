import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import {
  createIngredient,
  createPantryItem,
  createPlanEntry,
  createRecipe,
  createShoppingItem,
} from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { listPantryItems } from './pantry-items';
import {
  checkLine,
  listShoppingItems,
  moveLinesToPantry,
  moveShoppingItemsToWeekStart,
  readShoppingList,
  uncheckLine,
} from './shopping-items';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };

let store: Store;

beforeEach(async () => {
  store = await createStore();
});

async function moveListToPantry() {
  const lines = await readShoppingList(store.database, WEEK, WEEK.startDate);
  await writeRecords(store, (writer) => moveLinesToPantry(writer, WEEK.startDate, lines));
  return lines;
}

describe('a checked line for 3 onions, with 1 in the pantry', () => {
  beforeEach(async () => {
    const recipe = createRecipe({ ingredients: [createIngredient({ name: 'Onion', qty: 3 })] });
    await saveRecords(store, 'planEntry', [createPlanEntry({ recipe })]);
    await saveRecords(store, 'pantryItem', [createPantryItem({ qty: 1 })]);
    const [line] = await readShoppingList(store.database, WEEK, WEEK.startDate);
    await writeRecords(store, (writer) => checkLine(writer, WEEK.startDate, line));
  });

  it('stores the shortfall under an id derived from week, name and unit', async () => {
    expect(await listShoppingItems(store.database, WEEK.startDate)).toMatchObject([
      { id: '2027-01-11:onion:piece', source: 'plan', checkedQty: 2 },
    ]);
  });

  it('leaves no record when it is unchecked', async () => {
    const [line] = await readShoppingList(store.database, WEEK, WEEK.startDate);

    await writeRecords(store, (writer) => uncheckLine(writer, WEEK.startDate, line));

    expect(await listShoppingItems(store.database, WEEK.startDate)).toEqual([]);
  });

  it('loses its check and is covered after a move to the pantry', async () => {
    await moveListToPantry();

    expect(await readShoppingList(store.database, WEEK, WEEK.startDate)).toMatchObject([
      { checked: false, coverage: 'have' },
    ]);
  });

  it('adds checkedQty to the pantry once when the move is repeated', async () => {
    const staleLines = await moveListToPantry();

    await writeRecords(store, (writer) => moveLinesToPantry(writer, WEEK.startDate, staleLines));

    expect(await listPantryItems(store.database)).toMatchObject([{ qty: 3 }]);
  });
});

it('removes a manual item from the list when it moves to the pantry', async () => {
  await saveRecords(store, 'shoppingItem', [createShoppingItem({ source: 'manual' })]);

  await moveListToPantry();

  expect(await readShoppingList(store.database, WEEK, WEEK.startDate)).toEqual([]);
});

it('moves an item without an amount to the pantry without a quantity', async () => {
  await saveRecords(store, 'shoppingItem', [createShoppingItem({ source: 'manual', qty: 0, checkedQty: 0 })]);

  await moveListToPantry();

  expect(await listPantryItems(store.database)).toMatchObject([{ name: 'onion', qty: null, unit: null }]);
});

it('keeps a counted pantry quantity when an item without an amount is moved', async () => {
  await saveRecords(store, 'pantryItem', [createPantryItem({ qty: 2 })]);
  await saveRecords(store, 'shoppingItem', [createShoppingItem({ source: 'manual', qty: 0, checkedQty: 0 })]);

  await moveListToPantry();

  expect(await listPantryItems(store.database)).toMatchObject([{ name: 'onion', qty: 2 }]);
});

it('merges two moved lines of one ingredient into one pantry item', async () => {
  await saveRecords(store, 'shoppingItem', [
    createShoppingItem({ source: 'plan' }),
    createShoppingItem({ source: 'manual' }),
  ]);

  await moveListToPantry();

  expect(await listPantryItems(store.database)).toMatchObject([{ qty: 2 }]);
});

it.each([
  [0, '2027-01-10'],
  [4, '2027-01-14'],
  [5, '2027-01-08'],
])('moves items of Monday 11 January for weekStart %d to the week of %s', async (weekStart, expectedStartDate) => {
  await saveRecords(store, 'shoppingItem', [createShoppingItem({ weekStart: '2027-01-11' })]);

  await writeRecords(store, (writer) => moveShoppingItemsToWeekStart(writer, weekStart));

  expect(await listShoppingItems(store.database, expectedStartDate)).toMatchObject([{ name: 'onion', checked: true }]);
});

describe('with 3 onions in the pantry, and 2 needed both this week and on the Sunday before', () => {
  beforeEach(async () => {
    const recipe = createRecipe({ ingredients: [createIngredient({ qty: 2 })] });
    await saveRecords(store, 'planEntry', [
      createPlanEntry({ recipe, date: '2027-01-10' }),
      createPlanEntry({ recipe }),
    ]);
    await saveRecords(store, 'pantryItem', [createPantryItem({ qty: 3 })]);
  });

  it('lists 1 to buy while the Sunday meal is ahead', async () => {
    expect(await readShoppingList(store.database, WEEK, '2027-01-10')).toMatchObject([{ shortfallQty: 1 }]);
  });

  it("reserves nothing when the Sunday meal's onions are checked on its own list", async () => {
    await saveRecords(store, 'shoppingItem', [createShoppingItem({ weekStart: '2027-01-04', checkedQty: 2 })]);

    expect(await readShoppingList(store.database, WEEK, '2027-01-10')).toMatchObject([{ coverage: 'have' }]);
  });

  it('reserves nothing once that Sunday has passed', async () => {
    expect(await readShoppingList(store.database, WEEK, '2027-01-11')).toMatchObject([{ coverage: 'have' }]);
  });
});
