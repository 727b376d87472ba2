import { createSetEntry, createWorkoutSession } from '@test/factories/training';
import { expect, test } from './support/fixtures';
import type { Member } from './support/member';

async function saveSquatWorkout(member: Member, date: string, weightKg: number) {
  const session = createWorkoutSession({ date, startedAt: Date.parse(date) });
  await member.saveRecords('workoutSession', [session]);
  await member.saveRecords('setEntry', [
    createSetEntry({ sessionId: session.id, weightKg, completedAt: session.startedAt }),
  ]);
}

test('a touch on a chart reads the nearest value', async ({ phone, member }) => {
  await saveSquatWorkout(member, '2027-01-04', 50);
  await saveSquatWorkout(member, '2027-01-11', 60);
  await phone.openTab('Progress');
  const card = phone.page.getByRole('region', { name: 'Best set' });
  await expect(card).toContainText('60 kg × 5');

  await card.getByRole('img', { name: 'Best set chart' }).click({ position: { x: 70, y: 70 } });

  await expect(card).toContainText('50 kg × 5');
});

test('Progress shows a workout that was saved while another tab was open', async ({ phone, member }) => {
  await phone.openTab('Progress');
  await expect(phone.getHeading('No workouts yet')).toBeVisible();
  await phone.openTab('Today');
  await saveSquatWorkout(member, '2027-01-11', 60);

  await phone.openTab('Progress');

  await expect(phone.page.getByRole('region', { name: 'Total volume' })).toContainText('300 kg');
});
