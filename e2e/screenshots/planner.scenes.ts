import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { restartWithoutCatalog, saveDemoRecords, suspendDatabase } from './support/states';

test('Plan my week', async ({ phone }) => {
  await phone.openTab('Meals');
  await phone.getButton('Plan my week').click();
  await captureState(phone, 'planner/filled');

  await phone.goOffline();
  await restartWithoutCatalog(phone);
  await phone.openTab('Meals');
  await phone.getButton('Plan my week').click();
  await captureState(phone, 'planner/offline');
});

test('a full week, and repeating it', async ({ createPhone, member }) => {
  await saveDemoRecords(member);
  const phone = await createPhone();
  await phone.signIn(member);
  await phone.openTab('Meals');
  await phone.getButton('Plan my week').click();
  await captureState(phone, 'planner/empty');

  await phone.getButton('Back').click();
  await phone.getButton('Next week').click();
  await phone.getButton('Repeat last week').click();
  await captureState(phone, 'planner/repeat');
});

test('Plan my week while it loads', async ({ phone }) => {
  await phone.getButton('Plan my week').waitFor();
  await suspendDatabase(phone);
  await phone.getButton('Plan my week').click();
  await captureState(phone, 'planner/loading');
});
