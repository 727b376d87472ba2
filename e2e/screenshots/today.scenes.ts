import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { createEnrollment } from '@test/factories/programs';
import { createReminder } from '@test/factories/reminders';
import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { restartWithoutCatalog, saveDemoRecords, scrollToElement, suspendDatabase } from './support/states';

const LONG_NAME = 'Slow-roasted aubergine and chickpea stew with preserved lemon and herbed couscous';

test('Today with a planned day', async ({ createPhone, member }) => {
  await saveDemoRecords(member);
  const phone = await createPhone();
  await phone.signIn(member);
  await phone.getButton('Open check-in').waitFor();
  await captureState(phone, 'today/filled');

  await scrollToElement(phone.getHeading('Also today'));
  await captureState(phone, 'today/filled-end');

  await phone.page.getByRole('region', { name: 'Check-in' }).getByRole('button', { name: 'Swap' }).click();
  await captureState(phone, 'today/swap-choice');
  await phone.getButton('Close').click();

  await phone.getButton('Done').first().click();
  await scrollToElement(phone.getButton('Make it easier'));
  await captureState(phone, 'today/done');
});

test('Today for a new account', async ({ phone }) => {
  await phone.getButton('Plan my week').waitFor();
  await captureState(phone, 'today/empty');

  await suspendDatabase(phone);
  await phone.page.clock.fastForward('24:00:00');
  await captureState(phone, 'today/loading');
});

test('Today with a long name and a due reminder', async ({ phone, member }) => {
  const recipe = createRecipe({ name: LONG_NAME, prepMinutes: 120 });
  await member.saveRecords('reminder', [createReminder({ time: '08:30' })]);
  await member.saveRecords('enrollment', [createEnrollment()]);
  await member.saveRecords('planEntry', [createPlanEntry({ recipe, servings: 12 })]);
  await phone.page.getByText(LONG_NAME).waitFor();
  await captureState(phone, 'today/long');

  await phone.getButton('Make it easier').click();
  await phone.getButton('Lighten today').waitFor();
  await captureState(phone, 'today/make-it-easier');

  await phone.getButton('Lighten today').click();
  await phone.getButton('Undo').waitFor();
  await phone.getButton('Make it easier').click();
  await captureState(phone, 'today/make-it-easier-empty');
});

test('Make it easier without the catalog', async ({ phone }) => {
  await phone.goOffline();
  await restartWithoutCatalog(phone);
  await phone.getButton('Make it easier').click();
  await phone.getButton('Retry').waitFor();
  await captureState(phone, 'today/make-it-easier-offline');
});

test('the check-in sheet', async ({ phone }) => {
  await phone.getButton('Open check-in').click();
  await captureState(phone, 'check-in/empty');

  await phone.getButton('Increase sleep').click();
  await phone.getButton('Increase water').click();
  for (const name of ['Mood 4', 'Energy 2', 'Soreness 3']) await phone.sheet.getByRole('radio', { name }).click();
  await captureState(phone, 'check-in/filled');

  await phone.getButton('Close').click();
  await captureState(phone, 'check-in/discard');
});
