import { range } from 'remeda';
import { shiftDate } from '@/domain/dates';
import { createSetEntry, createWorkoutSession } from '@test/factories/training';
import { expect, test } from './support/fixtures';
import { START_TIME, type Phone } from './support/phone';

async function saveFirstSet(phone: Phone, { rpe }: { rpe: string }) {
  await phone.getField('Set 1 weight in kg').fill('60');
  await phone.getField('Set 1 reps').fill('5');
  await phone.getField('Set 1 RPE').fill(rpe);
  await phone.getButton('Save set 1').click();
}

/** Stops the phone's date at a number of seconds after the start. Timeouts keep running. */
function setClock(phone: Phone, elapsedSec: number) {
  return phone.page.clock.setFixedTime(START_TIME.getTime() + elapsedSec * 1000);
}

test.describe('a workout in progress', () => {
  test.beforeEach(async ({ phone, member }) => {
    const startedAt = START_TIME.getTime();
    await member.saveRecords('workoutSession', [
      createWorkoutSession({ status: 'in_progress', date: '2027-01-12', startedAt, endedAt: null }),
    ]);
    await phone.getButton('Resume').click();
    await setClock(phone, 100);
  });

  test('acceptance 6: saving 60 kg × 5 at RPE 8 stores the set and starts a 90 s timer', async ({ phone, member }) => {
    await saveFirstSet(phone, { rpe: '8' });

    await expect(phone.page.getByRole('timer')).toContainText('1:30');
    await expect
      .poll(() => member.listRecords('setEntry'))
      .toMatchObject([{ exercise: 'Back squat', weightKg: 60, reps: 5, effortType: 'rpe', effortValue: 8 }]);
  });

  test('acceptance 7: RPE 11 shows an inline error and the set is not saved', async ({ phone }) => {
    await saveFirstSet(phone, { rpe: '11' });

    await expect(phone.page.getByRole('alert')).toHaveText('RPE goes from 1 to 10, in steps of 0.5');
    await phone.page.reload();
    await expect(phone.page.getByText('0 of 3 sets')).toBeVisible();
  });

  test('the sets and the rest timer survive a restart while offline', async ({ phone }) => {
    await phone.goOffline();
    await saveFirstSet(phone, { rpe: '8' });
    await phone.getButton('Skip rest').waitFor();
    await setClock(phone, 140);

    await phone.restartApp();
    await phone.getButton('Rest 0:50. Back to your workout').click();

    await expect(phone.getButton('Undo set 1')).toBeVisible();
    await expect(phone.getField('Set 1 RPE')).toHaveValue('8');
  });
});

test('a blank workout takes an exercise with any name', async ({ phone }) => {
  await phone.openTab('Train');
  await phone.getButton('Start a workout').click();
  await phone.getButton('Add exercises').click();
  await phone.sheet.getByRole('searchbox').fill('tyre flip');
  await phone.sheet.getByRole('checkbox', { name: 'Tyre flip' }).click();
  await phone.getButton('Add 1 exercise').click();

  await saveFirstSet(phone, { rpe: '8' });
  await phone.page.getByText('1 of 3 sets').waitFor();
  await phone.getButton('Finish').click();

  await expect(phone.page.getByRole('region', { name: 'Exercises' })).toContainText(/Tyre flip.*60 kg × 5/);
});

test.describe('a saved workout', () => {
  // At 23:00 in London it is already the next day five time zones east.
  test.use({ timezoneId: 'Asia/Karachi' });

  test.beforeEach(async ({ phone, member }) => {
    const session = createWorkoutSession({
      name: 'Legs',
      date: '2027-01-11',
      startedAt: Date.parse('2027-01-11T23:00:00Z'),
    });
    await member.saveRecords('setEntry', [createSetEntry({ sessionId: session.id, weightKg: 57.5 })]);
    await member.saveRecords('workoutSession', [session]);
    await phone.openTab('Train');
  });

  test('keeps its date after travel across five time zones', async ({ phone }) => {
    await expect(phone.getButton(/^Legs/)).toContainText('Yesterday');
  });

  test('can be backdated', async ({ phone }) => {
    await phone.getButton(/^Legs/).click();
    await phone.getButton('Edit').click();
    await phone.getButton(/^Name, date and length/).click();
    await phone.getButton(/^Date:/).click();
    await phone.sheet.getByRole('radio', { name: 'Saturday 9 January' }).click();
    await phone.getButton('Save').click();
    await phone.getButton('Back').click();
    await phone.getButton('Edit').waitFor();
    await phone.getButton('Back').click();

    await expect(phone.getButton(/^Legs/)).toContainText('Sat 9 Jan');
  });

  test('prefills its repeat', async ({ phone }) => {
    await phone.getButton(/^Legs/).click();
    await phone.getButton('Repeat').click();

    await expect(phone.getField('Set 1 weight in kg')).toHaveValue('57.5');
  });

  test('returns to the history when its deletion is undone', async ({ phone }) => {
    await phone.getButton(/^Legs/).click();
    await phone.getButton('Delete workout').click();
    await phone.page.getByText('No workouts yet').waitFor();

    await phone.getButton('Undo').click();

    await expect(phone.getButton(/^Legs/)).toBeVisible();
  });
});

test('the history loads older pages as it scrolls', async ({ phone, member }) => {
  const sessions = range(1, 71).map((dayCount) =>
    createWorkoutSession({ name: `Session ${dayCount}`, date: shiftDate('2027-01-12', -dayCount) })
  );
  await member.saveRecords('workoutSession', sessions);
  await phone.openTab('Train');
  await phone.getButton(/^Session 1 /).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.getButton(/^Session 70 /)).toBeVisible({ timeout: 500 });
  }).toPass();
});
