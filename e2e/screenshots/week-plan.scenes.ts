import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { LONG_RECIPE_NAME, saveLongMeal } from './support/meals';
import { saveDemoRecords, suspendDatabase } from './support/states';

test('the plan of a new account', async ({ phone }) => {
  await phone.openTab('Meals');
  await captureState(phone, 'week-plan/empty');

  await phone.getButton('Fill it in myself').click();
  await phone.getButton('Add to Tuesday dinner').click();
  await captureState(phone, 'week-plan/picker');

  await phone.sheet.getByRole('searchbox').fill('Canteen');
  await captureState(phone, 'week-plan/picker-typed');

  await phone.getButton('Close').click();
  await suspendDatabase(phone);
  await phone.getButton('Next week').click();
  await captureState(phone, 'week-plan/loading');
});

test('a planned week and the sheets of an entry', async ({ createPhone, member }) => {
  await saveDemoRecords(member);
  const phone = await createPhone();
  await phone.signIn(member);
  await phone.openTab('Meals');
  await captureState(phone, 'week-plan/filled');

  const dinnerTile = phone.getButton(/, Tuesday dinner$/);
  await dinnerTile.click();
  await captureState(phone, 'week-plan/entry');

  await phone.getButton('Move to…').click();
  await captureState(phone, 'week-plan/move');

  await phone.getButton('Close').click();
  await dinnerTile.click();
  await phone.getButton('Cook extra for…').click();
  await captureState(phone, 'week-plan/leftovers');
});

test('an entry with a long name', async ({ phone, member }) => {
  await saveLongMeal(member);
  await phone.openTab('Meals');
  await phone.getButton(LONG_RECIPE_NAME).click();
  await captureState(phone, 'week-plan/entry-long');

  await phone.getButton('Note').click();
  await phone.getField('Note').fill('Defrost the night before. '.repeat(20));
  await phone.getButton('Save').click();
  await captureState(phone, 'week-plan/note-invalid');
});
