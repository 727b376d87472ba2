import { createPrescription, createSetEntry, createWorkoutSession } from '@test/factories/training';
import { test } from '../support/fixtures';
import { getSessionCard, saveEnrollment } from '../support/programs';
import { captureState } from './support/capture';
import { saveDemoRecords, suspendDatabase } from './support/states';

const LONG_NAME = 'Single-arm half-kneeling landmine press with a pause at the top and a slow lower';

test('logging a program day', async ({ createPhone, member }) => {
  await saveDemoRecords(member);
  const phone = await createPhone();
  await phone.signIn(member);
  await getSessionCard(phone, 'Strength basics').getByRole('button', { name: 'Start' }).click();
  await phone.getField('Set 1 weight in kg').first().fill('92.5');
  await phone.getField('Set 1 RPE').first().fill('11');
  await phone.getButton('Save set 1').first().click();
  await captureState(phone, 'workouts/invalid');

  await phone.getField('Set 1 RPE').first().fill('8');
  await phone.getButton('Save set 1').first().click();
  await captureState(phone, 'workouts/filled');

  await phone.getButton(/Change the length$/).click();
  await captureState(phone, 'workouts/rest-sheet');
  await phone.getButton('Close').click();

  await phone.getButton('Options for Deadlift').click();
  await captureState(phone, 'workouts/exercise-options-sheet');

  await phone.getButton(/^Recent sets/).click();
  await phone.sheet.getByText('7 Jan 2027').waitFor();
  await captureState(phone, 'workouts/exercise-history-sheet');
  await phone.getButton('Close').click();

  await phone.getButton('Back').click();
  await phone.openTab('Train');
  await captureState(phone, 'workouts/minimised');

  await phone.getButton('Resume').click();
  await phone.getButton('Finish').click();
  await phone.getHeading('Personal bests').waitFor();
  await captureState(phone, 'workouts/summary');
});

test('building a blank workout', async ({ phone }) => {
  await phone.openTab('Train');
  await phone.getButton('Start a workout').click();
  await captureState(phone, 'workouts/empty');

  await phone.getButton('Add exercises').click();
  await phone.sheet.getByRole('checkbox', { name: 'Back squat' }).click();
  await captureState(phone, 'workouts/picker-sheet');
  await phone.page.getByRole('searchbox').fill('plank');
  await phone.sheet.getByRole('checkbox', { name: /^Plank/ }).click();
  await phone.getButton('Add 2 exercises').click();

  await phone.getButton('Options for set 1').first().click();
  await captureState(phone, 'workouts/set-options-sheet');
  await phone.getButton('Close').click();

  await phone.getButton('Options for Back squat').click();
  await phone.getButton('Reorder exercises').click();
  await phone.getButton('Move Plank up').waitFor();
  await captureState(phone, 'workouts/order-sheet');
  await phone.getButton('Close').click();

  await phone.getField('Set 1 time').fill('45');
  await phone.getButton('Time set 1').click();
  await phone.page.clock.fastForward(20_000);
  await captureState(phone, 'workouts/stopwatch-sheet');

  await phone.getButton('Stop and save').click();
  await captureState(phone, 'workouts/timed-sets');

  await phone.getButton(/^Effort scale/).click();
  await captureState(phone, 'workouts/effort-sheet');
});

test('a saved workout with long content, in imperial units', async ({ phone, member }) => {
  const session = createWorkoutSession({
    name: LONG_NAME,
    plannedExercises: [
      createPrescription({ exercise: 'Deadlift', sets: 1, reps: null }),
      createPrescription({ exercise: 'Run', measureType: 'distance_duration', sets: 1, reps: null }),
      createPrescription({ exercise: LONG_NAME, sets: 1, reps: null }),
    ],
  });
  const sessionId = session.id;
  await member.updateProfile({ units: 'imperial' });
  await member.saveRecords('setEntry', [
    createSetEntry({ sessionId, exercise: 'Deadlift', weightKg: 182.5, reps: 12, effortType: 'rpe', effortValue: 9.5 }),
    createSetEntry({ sessionId, exercise: 'Run', weightKg: null, reps: null, distanceM: 21_100, durationSec: 7325 }),
    createSetEntry({ sessionId, exercise: LONG_NAME }),
  ]);
  await member.saveRecords('workoutSession', [session]);
  await phone.openTab('Train');
  await phone.getButton(/^Single-arm/).click();
  await captureState(phone, 'workouts/long-summary');

  await phone.getButton('Edit').click();
  await captureState(phone, 'workouts/editor');

  await phone.getButton(/^Name, date and length/).click();
  await captureState(phone, 'workouts/details-sheet');
  await phone.getButton('Close').click();

  await phone.getButton('Done').click();
  await phone.getButton('Repeat').click();
  await phone.getButton('Finish').waitFor();
  await captureState(phone, 'workouts/long-log');
});

test('ending a workout early', async ({ phone, member }) => {
  await member.saveRecords('workoutSession', [createWorkoutSession({ status: 'in_progress', endedAt: null })]);
  await phone.getButton('Resume').waitFor();
  await saveEnrollment(member, 'strength-basics');
  await getSessionCard(phone, 'Strength basics').getByRole('button', { name: 'Start' }).click();
  await captureState(phone, 'workouts/still-open-sheet');

  await phone.getButton('Resume it').click();
  await phone.getButton('Finish').click();
  await captureState(phone, 'workouts/no-sets-sheet');
  await phone.getButton('Close').click();

  await phone.getField('Set 1 weight in kg').fill('60');
  await phone.getButton('Finish').click();
  await captureState(phone, 'workouts/unsaved-sets-sheet');
});

test('a workout that is loading', async ({ phone, member }) => {
  await member.saveRecords('workoutSession', [createWorkoutSession({ name: 'Legs' })]);
  await phone.openTab('Train');
  await phone.getButton(/^Legs/).waitFor();
  await suspendDatabase(phone);
  await phone.getButton(/^Legs/).click();
  await captureState(phone, 'workouts/loading');
});
