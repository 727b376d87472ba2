import { range } from 'remeda';
import { shiftDate } from '@/domain/dates';
import { createSetEntry, createWorkoutSession } from '@test/factories/training';
import { test } from '../support/fixtures';
import type { Member } from '../support/member';
import { START_DATE } from '../support/phone';
import { captureState } from './support/capture';
import { saveDemoRecords, suspendDatabase } from './support/states';

const VIEWS = ['Strength', 'Running', 'Check-ins'];

/** Saves one squat session for each of `weeksAgo`, with a weight that rises over time. */
async function saveSquatSessions(member: Member, weeksAgo: number[]) {
  const workouts = weeksAgo.map((weekCount) => {
    const date = shiftDate(START_DATE, -7 * weekCount);
    const session = createWorkoutSession({ date, startedAt: Date.parse(date) });
    const weightKg = 140 - 2.5 * (Math.floor(weekCount / 9) + (weekCount % 3));
    return { session, set: createSetEntry({ sessionId: session.id, weightKg, completedAt: session.startedAt }) };
  });
  await member.saveRecords(
    'setEntry',
    workouts.map(({ set }) => set)
  );
  await member.saveRecords(
    'workoutSession',
    workouts.map(({ session }) => session)
  );
}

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

test('Progress with one session, and with five years that have a gap', async ({ phone, member }) => {
  await saveSquatSessions(member, [8]);
  await phone.openTab('Progress');
  await phone.getButton('Best set as a list').waitFor();
  await captureState(phone, 'progress/one-value');

  await phone.page.getByRole('radio', { name: '1 month' }).click();
  await captureState(phone, 'progress/empty-range');

  await saveSquatSessions(member, [...range(9, 120), ...range(150, 260)]);
  await phone.getButton('Show all time').click();
  await phone.page.getByText('kg per month').waitFor();
  await captureState(phone, 'progress/five-years');
});
