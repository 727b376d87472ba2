import { findRecord } from '@/database/record-tables';
import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import { getWeekRange } from '@/domain/dates';
import { createIngredient, createPlanEntry, createRecipe, createShoppingItem } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { moveMeal } from './meal-moves';
import { readShoppingList } from './shopping-items';

const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';
const NEXT_MONDAY = '2027-01-18';
const recipe = createRecipe({ ingredients: [createIngredient({ name: 'onion', qty: 2 })] });
const entry = createPlanEntry({ recipe, date: SUNDAY });

let store: Store;

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'planEntry', [entry]);
  await saveRecords(store, 'shoppingItem', [createShoppingItem({ name: 'onion', qty: 3, checkedQty: 3 })]);
});

function moveEntryTo(date: string) {
  const move = { entryId: entry.id, cell: { date, slot: entry.slot }, weekStart: 1 };
  return writeRecords(store, (writer) => moveMeal(writer, move));
}

function readLines(date: string) {
  return readShoppingList(store.database, getWeekRange(date, 1), SATURDAY);
}

describe('a meal with 2 of 3 checked onions that moves to the next week', () => {
  it('arrives with its line checked', async () => {
    await moveEntryTo(NEXT_MONDAY);

    expect(await readLines(NEXT_MONDAY)).toMatchObject([{ checked: true, checkedQty: 2, extraQty: 0 }]);
  });

  it('leaves the remainder in its previous week', async () => {
    await moveEntryTo(NEXT_MONDAY);

    expect(await readLines(SUNDAY)).toMatchObject([{ checkedQty: 1 }]);
  });

  it('adds to the existing check when it moves back', async () => {
    await moveEntryTo(NEXT_MONDAY);

    await moveEntryTo(SUNDAY);

    expect(await readLines(SUNDAY)).toMatchObject([{ checkedQty: 3 }]);
  });

  it('takes no more than was checked when its servings have doubled', async () => {
    await saveRecords(store, 'planEntry', [{ ...entry, servings: 4 }]);

    await moveEntryTo(NEXT_MONDAY);

    expect(await readLines(NEXT_MONDAY)).toMatchObject([{ checkedQty: 3, extraQty: 1 }]);
  });

  it('takes nothing when it is already cooked', async () => {
    await saveRecords(store, 'planEntry', [{ ...entry, status: 'done' }]);

    await moveEntryTo(NEXT_MONDAY);

    expect(await readLines(NEXT_MONDAY)).toEqual([]);
  });
});

it('leaves the checks alone within one week', async () => {
  await moveEntryTo(SATURDAY);

  expect(await readLines(SATURDAY)).toMatchObject([{ checkedQty: 3 }]);
});

it.each([
  [NEXT_MONDAY, 'planned'],
  [SATURDAY, 'skipped'],
])('gives a skipped Sunday meal that moves to %s the status %s', async (date, expectedStatus) => {
  await saveRecords(store, 'planEntry', [{ ...entry, status: 'skipped' }]);

  await moveEntryTo(date);

  expect(await findRecord(store.database, 'planEntry', entry.id)).toMatchObject({ status: expectedStatus });
});

it('leaves the checks behind when a meal that was eaten out moves', async () => {
  await saveRecords(store, 'planEntry', [{ ...entry, status: 'eaten_out' }]);

  await moveEntryTo(NEXT_MONDAY);

  expect(await readLines(SUNDAY)).toMatchObject([{ checkedQty: 3 }]);
});

it('gives leftovers in the next week their share of the checks when their source moves out of range', async () => {
  await saveRecords(store, 'planEntry', [createPlanEntry({ recipe, date: NEXT_MONDAY, sourceEntryId: entry.id })]);

  await moveEntryTo('2027-01-12');

  expect(await readLines(NEXT_MONDAY)).toMatchObject([{ checked: true, checkedQty: 2 }]);
});
