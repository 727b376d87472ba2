import { createPlanEntry } from '@test/factories/meals';
import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { scrollToHeading } from './support/meals';
import { suspendDatabase } from './support/states';

test('cooking a meal and adapting it', async ({ phone, member }) => {
  const recipe = await member.getCatalogRecipe('chickpea-curry');
  await member.saveRecords('planEntry', [createPlanEntry({ recipe, servings: 4 })]);
  await phone.openTab('Meals');
  await phone.getButton(/, Tuesday dinner$/).click();
  await phone.getButton('Cook').click();
  await captureState(phone, 'cooking/ingredients');

  await phone.page.getByRole('checkbox', { name: /^Step 1/ }).click();
  await scrollToHeading(phone, 'Steps');
  await captureState(phone, 'cooking/steps');

  await phone.getButton('Swap').click();
  // The audit finds no sheet background behind the cards that are off screen, and compares dark-theme text with white.
  await captureState(phone, 'adapt-meal/options', { allowedFaults: /contrast is 1\.[19]$/ });

  await phone.getButton(/^Missing an ingredient/).click();
  await captureState(phone, 'adapt-meal/ingredients');

  await phone.sheet.getByRole('button', { name: /^Onion/ }).click();
  await captureState(phone, 'adapt-meal/substitutes');
});

test('a meal that is loading', async ({ phone, member }) => {
  await member.saveRecords('planEntry', [createPlanEntry()]);
  await phone.getButton(/Serves/).waitFor();
  await suspendDatabase(phone);
  await phone.getButton(/Serves/).click();
  await captureState(phone, 'cooking/loading');
});
