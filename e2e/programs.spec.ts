import { expect, test } from './support/fixtures';
import { enrolInProgram, getSessionCard, openProgram, saveEnrollment } from './support/programs';

test('acceptance 8: without gym access, today’s session shows the no-equipment exercises', async ({
  phone,
  member,
}) => {
  await member.updateProfile({ gymAccess: false });
  await enrolInProgram(phone, 'Strength basics');
  const card = getSessionCard(phone, 'Strength basics');
  await expect(card).toContainText('No equipment');

  await card.getByRole('button', { name: 'Start' }).click();

  await expect(phone.getHeading('Bodyweight squat')).toBeVisible();
  await expect(phone.getHeading('Push-up')).toBeVisible();
  await expect(phone.page.getByText('Back squat')).toBeHidden();
});

test('a whole program day is done offline and syncs later', async ({ phone, member }) => {
  await enrolInProgram(phone, 'Strength basics');
  await phone.goOffline();
  await phone.restartApp();
  const card = getSessionCard(phone, 'Strength basics');

  await card.getByRole('button', { name: 'Start' }).click();
  for (const exercise of ['Back squat', 'Bench press', 'Barbell row', 'Plank']) {
    for (const name of ['Save set 1', 'Save set 2', 'Save set 3']) {
      await phone.page.getByRole('region', { name: exercise }).getByRole('button', { name }).click();
    }
  }
  await expect(phone.page.getByText('12 of 12 sets')).toBeVisible();
  await phone.getButton('Finish').click();
  await phone.getButton('Done').click();

  await expect(card).toContainText('Next: Full body B, Thursday');
  await phone.goOnline();
  await expect.poll(() => member.listRecords('setEntry')).toHaveLength(12);
  await expect.poll(() => member.listRecords('enrollment')).toMatchObject([{ currentWeek: 1, currentDay: 2 }]);
});

test('two taps from Today shorten the workout', async ({ phone, member }) => {
  await saveEnrollment(member, 'strength-basics');
  const card = getSessionCard(phone, 'Strength basics');

  await card.getByRole('button', { name: 'Swap' }).click();
  await phone.getButton('Short version 8 sets instead of 12 25 min').click();

  await expect(card).toContainText('Short version');
});

test('Adapt starts a continuous run, which can then be finished early', async ({ phone, member }) => {
  await saveEnrollment(member, 'first-5k', { currentWeek: 7 });
  await getSessionCard(phone, 'First 5K').getByRole('button', { name: 'Swap' }).click();

  await phone.getButton(/^Do as much as suits you/).click();
  await expect(phone.getHeading('Ready when you are')).toBeVisible();
  await phone.getButton('Start').click();
  await phone.getButton('Finish').click();
  await phone.getButton('Save run').click();

  await expect.poll(() => member.listRecords('enrollment')).toMatchObject([{ currentWeek: 7, currentDay: 2 }]);
});

test('a guided run continues after process death', async ({ phone, member }) => {
  await saveEnrollment(member, 'first-5k');
  await getSessionCard(phone, 'First 5K').getByRole('button', { name: 'Start' }).click();
  await expect(phone.getHeading('Ready when you are')).toBeVisible();
  await phone.getButton('Start').click();
  await expect(phone.getButton('Pause')).toBeVisible();

  await phone.page.clock.fastForward('05:00');
  await phone.restartApp();
  await phone.getButton('Resume').click();

  await expect(phone.page.getByRole('timer')).toContainText('Run 1 of 8');
});

test('the last session completes the program, which can start again', async ({ phone, member }) => {
  await saveEnrollment(member, 'strength-basics', { currentWeek: 8, currentDay: 3 });
  await getSessionCard(phone, 'Strength basics').getByRole('button', { name: 'Done' }).click();
  await openProgram(phone, 'Strength basics');

  await phone.getButton('Start again').click();
  await phone.getButton('Start program').click();

  await expect(phone.getButton('Start Full body A')).toBeVisible();
});
