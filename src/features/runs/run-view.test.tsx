import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { speak } from 'expo-speech';
import type { Prescription } from '@/api/generated/schema';
import { findWorkout } from '@/database/repositories/workout-sessions';
import type { Store } from '@/database/store';
import type { Profile } from '@/domain/records';
import { createRunPrescriptions } from '@test/factories/programs';
import { createWorkoutSession } from '@test/factories/training';
import { pressButton } from '@test/press-button';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { RunGuidance } from './run-guidance';
import { RunView } from './run-view';
import { useGuidedRun } from './use-guided-run';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => undefined }));
jest.mock('expo-haptics');

const SESSION_ID = 'session';

function GuidedRun() {
  const run = useGuidedRun(SESSION_ID);
  return (
    <>
      {run?.session.status === 'in_progress' && <RunView run={run} />}
      <RunGuidance />
    </>
  );
}

async function startRun(run: Partial<Prescription> = {}, profile: Partial<Profile> = {}) {
  const store = await createStore();
  const plannedExercises = createRunPrescriptions(run);
  await saveRecords(store, 'workoutSession', [
    createWorkoutSession({ id: SESSION_ID, kind: 'run', status: 'in_progress', plannedExercises }),
  ]);
  const { services } = await renderScreen(<GuidedRun />, { store, profile });
  await pressButton('Start');
  const startedAt = Date.now();
  await screen.findByRole('button', { name: 'Pause' });
  return { store, startedAt, alerts: services.reminderNotifier.scheduledReminders };
}

/** Moves the clock without running the timers between, as a locked phone does. */
async function jumpToSecond(startedAt: number, elapsedSec: number) {
  jest.setSystemTime(Math.floor(startedAt / 1000 + elapsedSec - 1) * 1000 + (Date.now() % 1000));
  await act(() => jest.advanceTimersByTimeAsync(1000 - (Date.now() % 1000)));
}

async function saveRun(store: Store) {
  await pressButton('Save run');
  await waitFor(() => expect(screen.queryByText('Save run')).not.toBeOnTheScreen());
  return (await findWorkout(store.database, SESSION_ID))?.sets;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 9) });
});

it('shows the remaining time and the next interval after a gap without timers', async () => {
  const { startedAt } = await startRun();

  await jumpToSecond(startedAt, 340);

  expect(screen.getByRole('timer')).toHaveTextContent(/^Run0:20/);
  expect(screen.getByText('Next: walk 90 s')).toBeOnTheScreen();
});

it('speaks when an interval begins', async () => {
  const { startedAt } = await startRun();

  await jumpToSecond(startedAt, 300);

  expect(speak).toHaveBeenLastCalledWith('Run for 1 minute.', { language: 'en-GB', useApplicationAudioSession: false });
});

it('gives only the haptic cue when spoken cues are off', async () => {
  const { startedAt } = await startRun();
  await pressButton('Turn spoken cues off');
  await screen.findByRole('button', { name: 'Turn spoken cues on' });
  jest.clearAllMocks();

  await jumpToSecond(startedAt, 300);

  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(speak).not.toHaveBeenCalled();
});

it('schedules an alert for the end of each interval', async () => {
  const { startedAt, alerts } = await startRun({ sets: 1 });

  await waitFor(() => expect(alerts.size).toBe(3));
  expect([...alerts.values()].map(({ triggerAt }) => Math.ceil((triggerAt - startedAt) / 1000))).toEqual([
    300, 360, 660,
  ]);
});

it('keeps 23 alerts pending while more intervals than that remain', async () => {
  const { startedAt, alerts } = await startRun({ sets: 20 });

  await jumpToSecond(startedAt, 400);

  expect([...alerts.values()].filter(({ triggerAt }) => triggerAt > Date.now())).toHaveLength(23);
});

it('cancels the alerts on a pause', async () => {
  const { alerts } = await startRun({ sets: 1 });
  await waitFor(() => expect(alerts.size).toBe(3));

  await pressButton('Pause');

  await waitFor(() => expect(alerts.size).toBe(0));
});

it('saves the time of the whole session as one set', async () => {
  const { store, startedAt } = await startRun({ sets: 1 });

  await jumpToSecond(startedAt, 900);

  expect(await saveRun(store)).toMatchObject([{ exercise: 'Run', durationSec: 660, distanceM: null }]);
});

it('saves the time so far on an early finish', async () => {
  const { store, startedAt } = await startRun();
  await jumpToSecond(startedAt, 400);

  await pressButton('Finish');

  expect(await saveRun(store)).toMatchObject([{ durationSec: 400 }]);
});

it('converts a distance in miles with a decimal comma', async () => {
  const { store, startedAt } = await startRun({ sets: 1 }, { units: 'imperial' });
  await jumpToSecond(startedAt, 660);

  fireEvent.changeText(screen.getByLabelText('Distance (mi)'), '0,5');

  expect(await saveRun(store)).toMatchObject([{ distanceM: 804.672 }]);
});

it.each(['far', '0', '1001'])('explains the invalid distance %j under its field', async (text) => {
  const { startedAt } = await startRun({ sets: 1 });
  await jumpToSecond(startedAt, 660);

  fireEvent.changeText(screen.getByLabelText('Distance (km)'), text);
  await pressButton('Save run');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter a distance/);
});
