import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { saveDemoRecords, suspendDatabase } from './support/states';

const VIEWS = ['Strength', 'Running', 'Check-ins'];

test('Progress for a new member', async ({ phone }) => {
  await phone.openTab('Progress');
  for (const view of VIEWS) {
    await phone.openTab(view);
    await captureState(phone, `progress/${view.toLowerCase()}-empty`);
  }
});

test('Progress while loading', async ({ phone }) => {
  await suspendDatabase(phone);
  await phone.openTab('Progress');
  await captureState(phone, 'progress/loading');
});

test('Progress with three months of history', async ({ createPhone, member }) => {
  await saveDemoRecords(member);
  const phone = await createPhone();
  await phone.signIn(member);
  await phone.openTab('Progress');
  for (const view of VIEWS) {
    await phone.openTab(view);
    await captureState(phone, `progress/${view.toLowerCase()}`);
  }

  await phone.openTab('Strength');
  await phone.getButton('Best set as a list').click();
  await captureState(phone, 'progress/values-sheet');
  await phone.getButton('Close').click();

  await phone.getButton(/^Exercise:/).click();
  await captureState(phone, 'progress/exercises-sheet');
});
