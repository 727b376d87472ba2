import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { listMeals } from './plan-entries';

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
