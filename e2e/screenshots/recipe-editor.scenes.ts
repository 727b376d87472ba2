import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { openRecipe, openRecipes } from '../support/recipes';
import { scrollToHeading } from './support/meals';

test('writing a recipe', async ({ phone }) => {
  await openRecipes(phone);
  await phone.getButton('New recipe').click();
  await captureState(phone, 'recipe-editor/empty');

  await phone.getField('Prep minutes').fill('');
  await phone.getButton('Save recipe').click();
  await captureState(phone, 'recipe-editor/invalid');

  await phone.getField('New ingredient').fill('200 g oats\n500 ml milk\n2 papaya\n');
  await phone.getField('New step').fill('Simmer the oats in the milk.\nTop with the papaya.\n');
  await scrollToHeading(phone, 'Per serving');
  await captureState(phone, 'recipe-editor/ingredients');

  await phone.getButton('Reorder steps').click();
  await scrollToHeading(phone, 'Tags');
  await captureState(phone, 'recipe-editor/steps-and-tags');

  await phone.getButton('Done reordering steps').click();
  await phone.getButton(/^Step 1/).click();
  await captureState(phone, 'recipe-editor/step');

  await phone.getButton('Close').click();
  await phone.getButton(/^Look up papaya/).click();
  await captureState(phone, 'recipe-editor/lookup');

  await phone.getButton(/^Papayas, raw/).click();
  await captureState(phone, 'recipe-editor/weight');
});

test('a copy of a catalog recipe, without a connection', async ({ phone }) => {
  await openRecipe(phone, 'Shakshuka');
  await phone.getButton('Make my own copy').click();
  await captureState(phone, 'recipe-editor/filled');

  await phone.goOffline();
  await phone.getField('New ingredient').fill('2 papaya\n');
  await phone.getButton(/^Look up papaya/).click();
  await phone.sheet.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState(phone, 'recipe-editor/lookup-offline');
});
