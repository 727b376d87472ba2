import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findWorkout } from '@/database/repositories/workout-sessions';
import type { Store } from '@/database/store';
import { useRestAlert } from '@/features/rest-timer/use-rest-alert';
import { createPrescription, createSetEntry, createWorkoutSession } from '@test/factories/training';
import type { RecordingNotifier } from '@test/fakes/recording-notifier';
import { pressButton } from '@test/press-button';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { WorkoutView } from './workout-screen';

const NOW = Date.parse('2027-01-13T18:00:00Z');
const lastSession = createWorkoutSession();
const session = createWorkoutSession({ status: 'in_progress', startedAt: NOW, endedAt: null });
let store: Store;
let notifier: RecordingNotifier;

function WorkoutWithRestAlert() {
  useRestAlert();
  return <WorkoutView sessionId={session.id} />;
}

async function saveFirstSet() {
  await pressButton('Save set 1');
  await screen.findByRole('button', { name: 'Skip rest' });
}

/** The delay of each scheduled alert after the first set. */
async function listAlertDelaysSec() {
  const { sets } = (await findWorkout(store.database, session.id))!;
  return [...notifier.scheduledReminders.values()].map(({ triggerAt }) => (triggerAt - sets[0].completedAt) / 1000);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  store = await createStore();
  await saveRecords(store, 'workoutSession', [lastSession, session]);
  await saveRecords(store, 'setEntry', [createSetEntry({ sessionId: lastSession.id, weightKg: 57.5 })]);
  const { services } = await renderScreen(<WorkoutWithRestAlert />, { store });
  notifier = services.reminderNotifier;
  await screen.findByLabelText('Set 1 reps');
});

it("saves last time's result with one tap", async () => {
  await saveFirstSet();
  await pressButton('Finish');

  expect(await screen.findByText('57.5 kg × 5')).toBeOnTheScreen();
});

it('keeps the values of a set that is unticked', async () => {
  fireEvent.changeText(screen.getByLabelText('Set 1 RPE'), '8');
  await saveFirstSet();
  jest.setSystemTime(Date.now() + 5000);

  await pressButton('Undo set 1');

  await screen.findByRole('button', { name: 'Save set 1' });
  expect(screen.getByLabelText('Set 1 RPE')).toHaveDisplayValue('8');
});

it('dates a workout that stood open for days by its first set', async () => {
  act(() => {
    jest.setSystemTime(Date.parse('2027-01-15T12:00:00Z'));
    jest.advanceTimersByTime(60_000);
  });

  await saveFirstSet();

  expect(await findWorkout(store.database, session.id)).toMatchObject({ session: { date: '2027-01-15' } });
});

it('returns typed text to its row when a deleted set is restored', async () => {
  await saveFirstSet();
  fireEvent.changeText(screen.getByLabelText('Set 2 weight in kg'), '70');
  await pressButton('Options for set 1');
  await pressButton('Delete set');
  fireEvent(screen.getByText('Delete set'), 'didDismiss');

  await pressButton('Undo');

  await screen.findByRole('button', { name: 'Undo set 1' });
  expect(screen.getByLabelText('Set 2 weight in kg')).toHaveDisplayValue('70');
});

it('asks before finishing drops typed text', async () => {
  fireEvent.changeText(screen.getByLabelText('Set 2 reps'), '6');

  await pressButton('Finish');

  expect(await screen.findByText('Some sets are not ticked')).toBeOnTheScreen();
});

it('returns to the log with every row when Finish is undone', async () => {
  await saveFirstSet();
  await pressButton('Finish');
  await screen.findByText('57.5 kg × 5');

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByRole('button', { name: 'Save set 3' })).toBeOnTheScreen();
});

it('shows a personal best in the summary', async () => {
  fireEvent.changeText(screen.getByLabelText('Set 1 weight in kg'), '60');
  await saveFirstSet();

  await pressButton('Finish');

  expect(await screen.findByText(/Estimated 1RM 70 kg/)).toBeOnTheScreen();
});

describe('the stopwatch', () => {
  const plank = createPrescription({ exercise: 'Plank', measureType: 'duration', reps: null, durationSec: 20 });

  beforeEach(() => act(() => saveRecords(store, 'workoutSession', [{ ...session, plannedExercises: [plank] }])));

  it('saves the time that follows its start delay', async () => {
    fireEvent.press(await screen.findByText('Time set 1'));
    act(() => jest.advanceTimersByTime(28_200));

    fireEvent.press(screen.getByText('Stop and save'));

    await screen.findByRole('button', { name: 'Undo set 1' });
    expect(screen.getByLabelText('Set 1 time')).toHaveDisplayValue('0:25');
  });

  it('ends the rest, whose alert would sound during the hold', async () => {
    await screen.findByLabelText('Set 1 time');
    await saveFirstSet();

    await pressButton('Time set 2');

    await waitFor(async () => expect(await listAlertDelaysSec()).toEqual([]));
  });
});

describe('the rest alert', () => {
  beforeEach(saveFirstSet);

  it('is scheduled for the end of the rest', async () => {
    await waitFor(async () => expect(await listAlertDelaysSec()).toEqual([90]));
  });

  it('does not ask for permission', async () => {
    await waitFor(() => expect(notifier.scheduledReminders.size).toBe(1));

    expect(notifier.promptCount).toBe(0);
  });

  it('moves with +15 s', async () => {
    await pressButton('+15 s');

    await waitFor(async () => expect(await listAlertDelaysSec()).toEqual([105]));
  });

  it.each(['Skip rest', 'Finish'])('is cancelled by %j', async (buttonName) => {
    await pressButton(buttonName);

    await waitFor(async () => expect(await listAlertDelaysSec()).toEqual([]));
  });
});
