import { createPantryItem } from '@test/factories/meals';
import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { saveLongMeal } from './support/meals';
import { saveDemoRecords, suspendDatabase } from './support/states';

test('the list and pantry of a new account', async ({ phone }) => {
  await phone.openTab('Shop');
  await captureState(phone, 'shopping/empty');

  await phone.openTab('Pantry');
  await captureState(phone, 'pantry/empty');

  await phone.getButton('Add item').click();
  await phone.getField('Name').fill('chi');
  await phone.getField('Quantity').fill('lots');
  await phone.getButton('Save').click();
  await captureState(phone, 'pantry/item-invalid');
});

test('the list and pantry of a planned week', async ({ createPhone, member }) => {
  await saveDemoRecords(member);
  await member.saveRecords('pantryItem', [createPantryItem({ name: 'leek', qty: 0 })]);
  const phone = await createPhone();
  await phone.signIn(member);
  await phone.openTab('Shop');
  await phone.page.getByRole('checkbox').first().click();
  await captureState(phone, 'shopping/filled');

  await phone.getButton(/^Already have these/).click();
  await phone.sheet.getByRole('checkbox').first().click();
  await captureState(phone, 'shopping/staples');

  await phone.getButton('Close').click();
  await phone.getButton(/^Have/).click();
  await phone.getButton(/^Have/).evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureState(phone, 'shopping/have');

  await phone.openTab('Pantry');
  await phone.getButton('Clear').scrollIntoViewIfNeeded();
  await captureState(phone, 'pantry/filled');
});

test('a list with long names', async ({ phone, member }) => {
  await saveLongMeal(member);
  await phone.openTab('Shop');
  await phone.getHeading('Produce').waitFor();
  await captureState(phone, 'shopping/long');
});

test('the list and pantry while they load', async ({ phone }) => {
  await suspendDatabase(phone);
  await phone.openTab('Shop');
  await captureState(phone, 'shopping/loading');

  await phone.openTab('Pantry');
  await captureState(phone, 'pantry/loading');
});
