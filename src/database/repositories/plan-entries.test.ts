import { writeRecords } from '@/database/record-writer';
import type { PlanEntry } from '@/domain/records';
import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { listMeals, saveSubstitution, swapPlanEntryRecipe } from './plan-entries';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };
const recipe = { ...createRecipe({ name: 'Original name' }), ownerId: 'account' };

it.each([
  ['planned', 'Edited name'],
  ['done', 'Original name'],
] as const)('gives a %s entry of an edited own recipe the name %j', async (status, expectedName) => {
  const store = await createStore();
  await saveRecords(store, 'planEntry', [createPlanEntry({ recipe, status })]);
  await saveRecords(store, 'ownRecipe', [{ ...recipe, name: 'Edited name' }]);

  const [meal] = await listMeals(store.database, WEEK);

  expect(meal.recipeSnapshot?.name).toBe(expectedName);
});

it('reads the snapshot when the recipe no longer exists', async () => {
  const store = await createStore();
  await saveRecords(store, 'planEntry', [createPlanEntry({ recipe })]);

  const [meal] = await listMeals(store.database, WEEK);

  expect(meal.recipeSnapshot).toEqual(recipe);
});

it('counts leftovers in the next week with their source', async () => {
  const store = await createStore();
  const source = createPlanEntry({ recipe, date: '2027-01-17', servings: 2 });
  const leftovers = createPlanEntry({ recipe, date: '2027-01-18', servings: 3, sourceEntryId: source.id });
  await saveRecords(store, 'planEntry', [source, leftovers]);

  expect(await listMeals(store.database, WEEK)).toMatchObject([{ id: source.id, cookedServings: 5 }]);
});

it('stores a substitution on one entry only', async () => {
  const store = await createStore();
  const entries = [createPlanEntry({ recipe, slot: 'lunch' }), createPlanEntry({ recipe, slot: 'dinner' })];
  await saveRecords(store, 'planEntry', entries);

  await writeRecords(store, (writer) => saveSubstitution(writer, entries[0].id, 'Onion', null));

  const meals = await listMeals(store.database, WEEK);
  expect(meals.map((meal) => meal.substitutions)).toEqual([{ onion: null }, {}]);
});

describe('swapPlanEntryRecipe', () => {
  async function swapRecipe(entry: PlanEntry) {
    const store = await createStore();
    await saveRecords(store, 'planEntry', [entry]);
    await writeRecords(store, (writer) => swapPlanEntryRecipe(writer, entry.id, createRecipe({ id: 'replacement' })));
    return (await listMeals(store.database, WEEK))[0];
  }

  it('keeps the servings and the note', async () => {
    const meal = await swapRecipe(createPlanEntry({ servings: 5, note: 'Guests' }));

    expect(meal).toMatchObject({ recipeId: 'replacement', servings: 5, note: 'Guests' });
  });

  it('clears the substitutions', async () => {
    const meal = await swapRecipe(createPlanEntry({ substitutions: { onion: null } }));

    expect(meal.substitutions).toEqual({});
  });

  it('clears the name of a free-text meal', async () => {
    const meal = await swapRecipe(createPlanEntry({ recipe: null, note: 'Pizza' }));

    expect(meal.note).toBe('');
  });

  it('does not change a cooked entry', async () => {
    const meal = await swapRecipe(createPlanEntry({ recipe, status: 'done' }));

    expect(meal.recipeId).toBe(recipe.id);
  });
});
