import { createRunPrescriptions } from '@test/factories/programs';
import { createWorkoutSession } from '@test/factories/training';
import { test } from '../support/fixtures';
import { getSessionCard, saveEnrollment } from '../support/programs';
import { captureState } from './support/capture';
import { suspendDatabase } from './support/states';

test('a guided run', async ({ phone, member }) => {
  await saveEnrollment(member, 'first-5k');
  await getSessionCard(phone, 'First 5K').getByRole('button', { name: 'Start' }).click();
  await phone.getHeading('Ready when you are').waitFor();
  await captureState(phone, 'runs/ready');

  await phone.getButton('Start').click();
  await captureState(phone, 'runs/walking');

  await phone.page.clock.fastForward('05:00');
  await captureState(phone, 'runs/running');

  await phone.getButton('Pause').click();
  await captureState(phone, 'runs/paused');

  await phone.getButton('Resume').click();
  await phone.getButton('Pause').waitFor();
  await phone.page.clock.fastForward('30:00');
  await phone.getField('Distance (km)').fill('far');
  await phone.getButton('Save run').click();
  await captureState(phone, 'runs/invalid');

  await phone.getField('Distance (km)').fill('3.2');
  await phone.getButton('Save run').click();
  await phone.getButton('Edit').waitFor();
  await captureState(phone, 'runs/summary');
});

test('a run from another phone', async ({ phone, member }) => {
  const fields = { name: 'Run and walk', endedAt: null, plannedExercises: createRunPrescriptions() };
  await member.saveRecords('workoutSession', [createWorkoutSession({ ...fields, kind: 'run', status: 'in_progress' })]);
  await phone.getButton('Resume').waitFor();
  await captureState(phone, 'runs/still-open');

  await suspendDatabase(phone);
  await phone.getButton('Resume').click();
  await captureState(phone, 'runs/loading');
});
