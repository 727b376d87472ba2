import type { PlanEntryStatus } from '@/api/generated/schema';
import { writeRecords, type WriteOperation } from '@/database/record-writer';
import type { Store } from '@/database/store';
import { calculateDailyTotals } from '@/domain/meal-plan/daily-totals';
import { buildShoppingList } from '@/domain/shopping/shopping-list';
import { createIngredient, createPantryItem, createPlanEntry, createRecipe } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { addLeftovers } from './leftovers';
import { setMealStatus } from './meal-status';
import { listPantryItems } from './pantry-items';
import { deletePlanEntry, listMeals, movePlanEntry, swapPlanEntryRecipe } from './plan-entries';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };
const SUNDAY_DINNER = { date: '2027-01-17', slot: 'dinner' } as const;
const recipe = createRecipe({ servings: 1, kcal: 100, ingredients: [createIngredient({ name: 'onion', qty: 1 })] });
const source = createPlanEntry({ recipe, date: '2027-01-12', slot: 'dinner', servings: 2 });

const deleteSource: WriteOperation = (writer) => deletePlanEntry(writer, source.id);
const moveSourceOutOfRange: WriteOperation = (writer) =>
  movePlanEntry(writer, source.id, { date: '2027-01-09', slot: 'dinner' });

function setSourceStatus(status: PlanEntryStatus): WriteOperation {
  return (writer) => setMealStatus(writer, { entryId: source.id, status, weekStart: 1 });
}

let store: Store;
let leftoversId: string;

async function getListedOnionQty() {
  const lines = buildShoppingList({ meals: await listMeals(store.database, WEEK) });
  return lines.find((line) => line.name === 'onion')?.shortfallQty ?? 0;
}

async function findLeftovers() {
  return (await listMeals(store.database, WEEK)).find((meal) => meal.id === leftoversId);
}

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'planEntry', [source]);
  await writeRecords(store, (writer) =>
    addLeftovers(writer, source.id, { date: '2027-01-13', slot: 'lunch', servings: 3 })
  );
  leftoversId = (await listMeals(store.database, WEEK))[1].id;
});

it('lists the linked servings once', async () => {
  expect(await getListedOnionQty()).toBe(5);
});

it('counts the macros of each entry from its own servings', async () => {
  const meals = await listMeals(store.database, WEEK);

  expect(meals.map((meal) => calculateDailyTotals([meal]).total.kcal)).toEqual([200, 300]);
});

it('deducts the linked servings from the pantry once', async () => {
  await saveRecords(store, 'pantryItem', [createPantryItem({ name: 'onion', qty: 20 })]);

  await writeRecords(store, setSourceStatus('done'));
  await writeRecords(store, (writer) => setMealStatus(writer, { entryId: leftoversId, status: 'done', weekStart: 1 }));

  expect(await listPantryItems(store.database)).toMatchObject([{ qty: 15 }]);
});

describe('before the source is cooked', () => {
  it.each<[string, WriteOperation]>([
    ['deleted', deleteSource],
    ['skipped', setSourceStatus('skipped')],
    ['eaten out', setSourceStatus('eaten_out')],
    ['swapped', (writer) => swapPlanEntryRecipe(writer, source.id, createRecipe({ ingredients: [] }))],
    ['moved out of range', moveSourceOutOfRange],
  ])('lists the leftovers as an ordinary entry when the source is %s', async (_, operation) => {
    await writeRecords(store, operation);

    expect(await getListedOnionQty()).toBe(3);
  });

  it('keeps the link when the source moves within range', async () => {
    await writeRecords(store, (writer) => movePlanEntry(writer, source.id, { date: '2027-01-11', slot: 'dinner' }));

    expect(await findLeftovers()).toMatchObject({ isLeftovers: true });
  });

  it('does not restore the link when the source is cooked after moving out of range', async () => {
    await writeRecords(store, moveSourceOutOfRange);
    await writeRecords(store, setSourceStatus('done'));

    expect(await getListedOnionQty()).toBe(3);
  });

  it('restores the link when deleting the source is undone', async () => {
    const undoOperation = await writeRecords(store, deleteSource);
    await writeRecords(store, undoOperation);

    expect(await findLeftovers()).toMatchObject({ isLeftovers: true });
  });

  it('lets an entry that became ordinary be the source of further leftovers', async () => {
    await writeRecords(store, setSourceStatus('skipped'));
    await writeRecords(store, (writer) =>
      addLeftovers(writer, leftoversId, { date: '2027-01-14', slot: 'lunch', servings: 1 })
    );

    expect(await findLeftovers()).toMatchObject({ cookedServings: 4 });
  });
});

describe('after the source is cooked', () => {
  beforeEach(() => writeRecords(store, setSourceStatus('done')));

  it.each<[string, WriteOperation]>([
    ['the source is deleted', deleteSource],
    ['the source moves out of range', moveSourceOutOfRange],
    ['they move out of range', (writer) => movePlanEntry(writer, leftoversId, SUNDAY_DINNER)],
  ])('keeps the leftovers off the list when %s', async (_, operation) => {
    await writeRecords(store, operation);

    expect(await getListedOnionQty()).toBe(0);
  });
});
