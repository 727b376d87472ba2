import { writeRecords } from '@/database/record-writer';
import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { deleteOwnRecipe } from './own-recipes';
import { findMeal } from './plan-entries';

it('leaves a planned meal with the last version of its deleted recipe', async () => {
  const store = await createStore();
  const recipe = createRecipe({ name: 'Draft' });
  const entry = createPlanEntry({ recipe });
  await saveRecords(store, 'planEntry', [entry]);
  await saveRecords(store, 'ownRecipe', [{ ...recipe, ownerId: 'account', name: 'Chilli' }]);

  await writeRecords(store, (writer) => deleteOwnRecipe(writer, recipe.id));

  expect(await findMeal(store.database, entry.id)).toMatchObject({ recipeSnapshot: { name: 'Chilli' } });
});
