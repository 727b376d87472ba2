import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { openRecipe, openRecipes, searchRecipes } from '../support/recipes';
import { LONG_RECIPE_NAME, saveLongMeal, scrollToHeading } from './support/meals';
import { restartWithoutCatalog } from './support/states';

test('the recipe list and its filters', async ({ phone }) => {
  await openRecipes(phone);
  await captureState(phone, 'recipes/filled');

  await phone.getButton('Cuisine').click();
  await captureState(phone, 'recipes/cuisine-filter');
  await phone.getButton('Close').click();

  await phone.getButton('Diet').click();
  await phone.sheet.getByRole('checkbox', { name: 'Vegan' }).click();
  await captureState(phone, 'recipes/diet-filter');

  await phone.getButton('Show recipes').click();
  await searchRecipes(phone, 'xylophone');
  await captureState(phone, 'recipes/empty');
});

test('recipe details', async ({ phone, member }) => {
  await saveLongMeal(member);
  await openRecipe(phone, 'Shakshuka');
  await captureState(phone, 'recipes/detail');

  await scrollToHeading(phone, 'Steps');
  await captureState(phone, 'recipes/detail-steps');

  await phone.getButton(/^Day and meal/).click();
  await captureState(phone, 'recipes/cell-sheet');
  await phone.getButton('Close').click();

  await phone.getButton('Back').click();
  await searchRecipes(phone, 'winter');
  await phone.getButton(LONG_RECIPE_NAME).click();
  await captureState(phone, 'recipes/detail-long');
});

test('recipes without a connection', async ({ phone }) => {
  await phone.suspendRequests();
  await restartWithoutCatalog(phone);
  await openRecipes(phone);
  await captureState(phone, 'recipes/loading');

  await phone.goOffline();
  await phone.restartApp();
  await openRecipes(phone);
  await captureState(phone, 'recipes/offline');
});
