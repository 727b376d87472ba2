import { createSetEntry, createWorkoutSession } from '@test/factories/training';
import { expect, test } from './support/fixtures';
import type { Member } from './support/member';

async function saveRun(member: Member, { name, date, distanceM }: { name: string; date: string; distanceM: number }) {
  const startedAt = Date.parse(`${date}T08:00:00Z`);
  const endedAt = Date.parse(`${date}T08:30:00Z`);
  const session = createWorkoutSession({ kind: 'run', name, date, startedAt, endedAt });
  const measures = { weightKg: null, reps: null, distanceM, durationSec: 1800 };
  await member.saveRecords('workoutSession', [session]);
  await member.saveRecords('setEntry', [
    createSetEntry({ ...measures, sessionId: session.id, exercise: 'Run', completedAt: endedAt }),
  ]);
}

test.beforeEach(async ({ phone, member }) => {
  await saveRun(member, { name: 'Park run', date: '2027-01-05', distanceM: 3200 });
  await saveRun(member, { name: 'River run', date: '2027-01-08', distanceM: 4100 });
  await phone.openTab('Train');
});

test('History shows the distance of a run', async ({ phone }) => {
  await expect(phone.getButton(/^River run/)).toContainText('30 min · 4.1 km');
});

test("a run's summary lists the runs before it", async ({ phone }) => {
  await phone.getButton(/^River run/).click();

  await expect(phone.page.getByRole('region', { name: 'Your runs' }).getByText(/ km in /)).toHaveText([
    '3.2 km in 30:00',
  ]);
});

test("a run's summary leads to the running charts", async ({ phone }) => {
  await phone.getButton(/^River run/).click();

  await phone.getButton(/^See them in Progress/).click();

  await expect(phone.page.getByRole('img', { name: /^Distance chart with 2 values/ })).toBeVisible();
});
