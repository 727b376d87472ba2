import type { Prescription } from '@/api/generated/schema';
import type { Store } from '@/database/store';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { createPrescription, createWorkoutSession } from '@test/factories/training';
import { createStore, explainQuery, saveWorkout } from '@test/sqlite';
import { listEarlierWorkouts, listLastSets, listUsedExercises } from './exercise-history';

let store: Store;

beforeEach(async () => {
  store = await createStore();
});

describe('listLastSets', () => {
  const currentSession = createWorkoutSession({ startedAt: 100 });

  async function listLastWeights() {
    return (await listLastSets(store.database, currentSession, 'Back squat')).map((set) => set.weightKg);
  }

  beforeEach(() => saveWorkout(store, { startedAt: 10 }, [{ weightKg: 50 }]));

  it('returns the sets of the latest earlier session', async () => {
    await saveWorkout(store, { startedAt: 20 }, [{ weightKg: 55 }, { weightKg: 57.5 }]);

    expect(await listLastWeights()).toEqual([55, 57.5]);
  });

  it.each<[string, Partial<WorkoutSession>, Partial<SetEntry>[]]>([
    ['without sets', { startedAt: 20 }, []],
    ['that was discarded', { startedAt: 20, status: 'discarded' }, [{ weightKg: 99 }]],
    ['that came later', { startedAt: 200 }, [{ weightKg: 99 }]],
  ])('ignores a session %s', async (_, fields, sets) => {
    await saveWorkout(store, fields, sets);

    expect(await listLastWeights()).toEqual([50]);
  });

  it('seeks through indexes, so that its cost is independent of the number of stored sets', async () => {
    const queryPlan = await explainQuery((database) => listLastSets(database, currentSession, 'Back squat'));

    expect(queryPlan).toEqual([
      'SEARCH set_entries USING INDEX set_entries_session (session_id=? AND exercise=?)',
      'SEARCH set_entries USING COVERING INDEX set_entries_exercise (exercise=? AND completed_at<?)',
      'SEARCH workout_sessions USING INDEX sqlite_autoindex_workout_sessions_1 (id=?)',
      'USE TEMP B-TREE FOR ORDER BY',
    ]);
  });
});

describe('listEarlierWorkouts', () => {
  const currentSession = createWorkoutSession({ startedAt: 100 });

  it('returns the latest sessions up to the limit, newest first', async () => {
    for (const startedAt of [10, 30, 20]) await saveWorkout(store, { startedAt }, [{}, {}]);

    const workouts = await listEarlierWorkouts(store.database, currentSession, 'Back squat', 2);

    expect(workouts.map(({ session }) => session.startedAt)).toEqual([30, 20]);
  });

  it('leaves out the sets of other exercises', async () => {
    await saveWorkout(store, { startedAt: 10 }, [{ exercise: 'Back squat' }, { exercise: 'Deadlift' }]);

    const [workout] = await listEarlierWorkouts(store.database, currentSession, 'Back squat', 2);

    expect(workout.sets).toMatchObject([{ exercise: 'Back squat' }]);
  });
});

describe('listUsedExercises', () => {
  function saveExercise(startedAt: number, fields: Partial<Prescription>) {
    const prescription = createPrescription(fields);
    return saveWorkout(store, { startedAt, plannedExercises: [prescription] }, [{ exercise: prescription.exercise }]);
  }

  it('lists the most recent exercise first', async () => {
    await saveExercise(10, { exercise: 'Atlas stone' });
    await saveExercise(20, { exercise: 'Deadlift' });

    expect(await listUsedExercises(store.database)).toMatchObject([
      { exercise: 'Deadlift' },
      { exercise: 'Atlas stone' },
    ]);
  });

  it('gives an exercise its latest measure type', async () => {
    await saveExercise(10, { exercise: 'Pull-up', measureType: 'reps' });
    await saveExercise(30, { exercise: 'Pull-up', measureType: 'weight_reps' });
    await saveExercise(20, { exercise: 'Pull-up', measureType: 'reps' });

    expect(await listUsedExercises(store.database)).toEqual([{ exercise: 'Pull-up', measureType: 'weight_reps' }]);
  });

  it('lists an exercise that has only warm-up sets', async () => {
    await saveWorkout(store, {}, [{ isWarmup: true }]);

    expect(await listUsedExercises(store.database)).toMatchObject([{ exercise: 'Back squat' }]);
  });

  it('scans neither the sets nor the sessions', async () => {
    expect(await explainQuery(listUsedExercises)).not.toContainEqual(
      expect.stringMatching(/^SCAN (set_entries|workout_sessions)/)
    );
  });
});
