import type { Store } from '@/database/store';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { createStore, explainQuery, saveWorkout } from '@test/sqlite';
import { listExerciseDays, listChartedExercises, listRunDays } from './exercise-progress';

const SQUAT = { name: 'Back squat', lastDate: '2027-01-11' };

let store: Store;

beforeEach(async () => {
  store = await createStore();
});

describe('a day of weighted sets', () => {
  beforeEach(() =>
    saveWorkout(store, {}, [
      { weightKg: 100, reps: 1 },
      { weightKg: 90, reps: 8 },
      { weightKg: 60, reps: 12 },
    ])
  );

  it('has the set with the highest estimated 1RM as its best', async () => {
    expect(await listExerciseDays(store.database, SQUAT)).toMatchObject([
      { bestSet: { weightKg: 90 }, bestValue: 114 },
    ]);
  });

  it('has the sum of weight × reps as its total', async () => {
    expect(await listExerciseDays(store.database, SQUAT)).toMatchObject([{ totalValue: 1540 }]);
  });
});

it('ranks sets without weight by reps', async () => {
  await saveWorkout(store, {}, [
    { exercise: 'Push-up', weightKg: null, reps: 12 },
    { exercise: 'Push-up', weightKg: 0, reps: 8 },
  ]);

  expect(await listExerciseDays(store.database, { name: 'Push-up', lastDate: '2027-01-11' })).toMatchObject([
    { metric: 'reps', bestSet: { reps: 12 }, bestValue: 12, totalValue: 20 },
  ]);
});

it('leaves out the days before the start date', async () => {
  for (const date of ['2027-01-03', '2027-01-04']) await saveWorkout(store, { date }, [{}]);

  expect(await listExerciseDays(store.database, SQUAT, '2027-01-04')).toMatchObject([{ date: '2027-01-04' }]);
});

it('merges the days of a month that lies more than a year before the latest', async () => {
  await saveWorkout(store, { date: '2025-12-08' }, [{ weightKg: 70, reps: 5 }]);
  await saveWorkout(store, { date: '2025-12-15' }, [{ weightKg: 60, reps: 5 }]);

  expect(await listExerciseDays(store.database, SQUAT)).toMatchObject([
    { date: '2025-12-01', bestSet: { weightKg: 70 }, totalValue: 650 },
  ]);
});

it('keeps apart the days of the year before the latest', async () => {
  for (const date of ['2026-01-11', '2026-01-12']) await saveWorkout(store, { date }, [{}]);

  expect(await listExerciseDays(store.database, SQUAT)).toMatchObject([{ date: '2026-01-11' }, { date: '2026-01-12' }]);
});

it('visits only the sets since the start date', async () => {
  const queryPlan = await explainQuery((database) => listExerciseDays(database, SQUAT, '2027-01-04'));

  expect(queryPlan?.filter((step) => step.includes('set_entries'))).toEqual([
    'SEARCH set_entries USING COVERING INDEX set_entries_exercise (exercise=? AND completed_at>?)',
    'SEARCH set_entries USING INDEX set_entries_session (session_id=?)',
  ]);
});

describe.each<[string, Partial<SetEntry>, Partial<WorkoutSession>]>([
  ['a warm-up set', { isWarmup: true }, {}],
  ['a set without a session', { sessionId: 'deleted' }, {}],
  ['a set of a discarded session', {}, { status: 'discarded' }],
])('%s', (_description, setFields, sessionFields) => {
  beforeEach(() => saveWorkout(store, sessionFields, [setFields]));

  it('is not charted', async () => {
    expect(await listExerciseDays(store.database, SQUAT)).toEqual([]);
  });

  it('does not list its exercise', async () => {
    expect(await listChartedExercises(store.database)).toEqual([]);
  });
});

it('lists the most recently logged exercise first', async () => {
  await saveWorkout(store, { date: '2027-01-04' }, [
    { exercise: 'Back squat', completedAt: 1 },
    { exercise: 'Deadlift', completedAt: 1 },
  ]);
  await saveWorkout(store, { date: '2027-01-11' }, [{ exercise: 'Deadlift', completedAt: 2 }]);

  expect(await listChartedExercises(store.database)).toEqual([
    { name: 'Deadlift', lastDate: '2027-01-11' },
    { name: 'Back squat', lastDate: '2027-01-04' },
  ]);
});

it('leaves a run without distance out of the paced totals', async () => {
  await saveWorkout(store, {}, [
    { exercise: 'Run', distanceM: 5000, durationSec: 1800 },
    { exercise: 'Run', distanceM: null, durationSec: 600 },
  ]);

  expect(await listRunDays(store.database, ['Run'])).toMatchObject([
    { distanceM: 5000, durationSec: 2400, pacedDistanceM: 5000, pacedDurationSec: 1800 },
  ]);
});

it('lists the exercises of one day in the order in which they were done', async () => {
  await saveWorkout(store, {}, [
    { exercise: 'Deadlift', completedAt: 1 },
    { exercise: 'Barbell curl', completedAt: 2 },
  ]);

  expect(await listChartedExercises(store.database)).toMatchObject([{ name: 'Deadlift' }, { name: 'Barbell curl' }]);
});
