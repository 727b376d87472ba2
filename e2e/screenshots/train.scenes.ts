import { test } from '../support/fixtures';
import { getSessionCard, openProgram, saveEnrollment } from '../support/programs';
import { captureState } from './support/capture';
import { restartWithoutCatalog, saveDemoRecords, suspendDatabase } from './support/states';

test('Train for a new member', async ({ phone }) => {
  await phone.openTab('Train');
  await captureState(phone, 'train/empty');

  await phone.goOffline();
  await restartWithoutCatalog(phone);
  await phone.openTab('Train');
  await phone.getButton('Retry').waitFor();
  await captureState(phone, 'train/offline');
});

test('Train while loading', async ({ phone }) => {
  await suspendDatabase(phone);
  await phone.openTab('Train');
  await captureState(phone, 'train/loading');
});

test('Train with programs and history', async ({ createPhone, member }) => {
  await saveDemoRecords(member);
  const phone = await createPhone();
  await phone.signIn(member);
  await phone.openTab('Train');
  await captureState(phone, 'train/filled');

  await phone.getHeading('History').evaluate((heading) => heading.scrollIntoView());
  await captureState(phone, 'train/history');

  await phone.getButton('Start a workout').click();
  await captureState(phone, 'train/start-sheet');
  await phone.getButton('Close').click();

  await phone.openTab('Meals');
  await captureState(phone, 'train/week-plan-markers');

  await phone.getButton(/workout on Saturday$/).click();
  await captureState(phone, 'train/later-session-sheet');
});

test('a program before and after enrolling', async ({ phone }) => {
  await openProgram(phone, 'First 5K');
  await captureState(phone, 'programs/preview');

  await phone.getButton('Enrol').click();
  await captureState(phone, 'programs/weekdays-sheet');

  await phone.getButton('Start program').click();
  await phone.getButton(/^Pause program/).click();
  await captureState(phone, 'programs/paused');
});

test('the next session without a gym', async ({ phone, member }) => {
  await member.updateProfile({ gymAccess: false });
  await saveEnrollment(member, 'strength-basics');
  await getSessionCard(phone, 'Strength basics').getByRole('button', { name: 'Full body A' }).click();
  await captureState(phone, 'programs/day-sheet');

  await phone.getButton('Swap').last().click();
  await phone.getButton(/^Leave it until/).waitFor();
  await captureState(phone, 'programs/adapt-sheet');
});
