import type { Prescription } from '@/api/generated/schema';
import { createDatabase } from '@/database/database';
import { openStore, type Store } from '@/database/store';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { createPrescription, createSetEntry, createWorkoutSession } from '@test/factories/training';
import { connectToDatabase, createMemoryDatabase, createStore, saveRecords } from '@test/sqlite';
import { listEarlierWorkouts, listLastSets, listPersonalBests, listUsedExercises } from './exercise-history';

let store: Store;

async function saveWorkout(fields: Partial<WorkoutSession>, sets: Partial<SetEntry>[]) {
  const session = createWorkoutSession(fields);
  const setEntries = sets.map((set, order) =>
    createSetEntry({ sessionId: session.id, completedAt: session.startedAt, order, ...set })
  );
  await saveRecords(store, 'workoutSession', [session]);
  await saveRecords(store, 'setEntry', setEntries);
  return session;
}

beforeEach(async () => {
  store = await createStore();
});

describe('listLastSets', () => {
  const currentSession = createWorkoutSession({ startedAt: 100 });

  async function listLastWeights() {
    return (await listLastSets(store.database, currentSession, 'Back squat')).map((set) => set.weightKg);
  }

  beforeEach(() => saveWorkout({ startedAt: 10 }, [{ weightKg: 50 }]));

  it('returns the sets of the latest earlier session', async () => {
    await saveWorkout({ startedAt: 20 }, [{ weightKg: 55 }, { weightKg: 57.5 }]);

    expect(await listLastWeights()).toEqual([55, 57.5]);
  });

  it.each<[string, Partial<WorkoutSession>, Partial<SetEntry>[]]>([
    ['without sets', { startedAt: 20 }, []],
    ['that was discarded', { startedAt: 20, status: 'discarded' }, [{ weightKg: 99 }]],
    ['that came later', { startedAt: 200 }, [{ weightKg: 99 }]],
  ])('ignores a session %s', async (_, fields, sets) => {
    await saveWorkout(fields, sets);

    expect(await listLastWeights()).toEqual([50]);
  });

  it('seeks through indexes, so that its cost is independent of the number of stored sets', async () => {
    const connection = connectToDatabase(await createMemoryDatabase());
    await openStore(connection);
    let queryPlan = '';
    const explainingDatabase = createDatabase(async (sql, params) => {
      queryPlan = (await connection.executeSql(`EXPLAIN QUERY PLAN ${sql}`, params)).join('\n');
      return [];
    });

    await listLastSets(explainingDatabase, currentSession, 'Back squat');

    expect(queryPlan.match(/(SCAN|SEARCH) .*/g)).toEqual([
      'SEARCH set_entries USING INDEX set_entries_session (session_id=? AND exercise=?)',
      'SEARCH set_entries USING COVERING INDEX set_entries_exercise (exercise=? AND completed_at<?)',
      'SEARCH workout_sessions USING INDEX sqlite_autoindex_workout_sessions_1 (id=?)',
    ]);
  });
});

describe('listEarlierWorkouts', () => {
  const currentSession = createWorkoutSession({ startedAt: 100 });

  it('returns the latest sessions up to the limit, newest first', async () => {
    for (const startedAt of [10, 30, 20]) await saveWorkout({ startedAt }, [{}, {}]);

    const workouts = await listEarlierWorkouts(store.database, currentSession, 'Back squat', 2);

    expect(workouts.map(({ session }) => session.startedAt)).toEqual([30, 20]);
  });

  it('leaves out the sets of other exercises', async () => {
    await saveWorkout({ startedAt: 10 }, [{ exercise: 'Back squat' }, { exercise: 'Deadlift' }]);

    const [workout] = await listEarlierWorkouts(store.database, currentSession, 'Back squat', 2);

    expect(workout.sets).toMatchObject([{ exercise: 'Back squat' }]);
  });
});

describe('listUsedExercises', () => {
  function savePlan(startedAt: number, prescription: Partial<Prescription>) {
    return saveWorkout({ startedAt, plannedExercises: [createPrescription(prescription)] }, []);
  }

  it('lists the most recent exercise first', async () => {
    await savePlan(10, { exercise: 'Atlas stone' });
    await savePlan(20, { exercise: 'Deadlift' });

    expect(await listUsedExercises(store.database)).toMatchObject([
      { exercise: 'Deadlift' },
      { exercise: 'Atlas stone' },
    ]);
  });

  it('gives an exercise its latest measure type', async () => {
    await savePlan(10, { exercise: 'Pull-up', measureType: 'reps' });
    await savePlan(30, { exercise: 'Pull-up', measureType: 'weight_reps' });
    await savePlan(20, { exercise: 'Pull-up', measureType: 'reps' });

    expect(await listUsedExercises(store.database)).toEqual([{ exercise: 'Pull-up', measureType: 'weight_reps' }]);
  });
});

describe('listPersonalBests', () => {
  it('reports a set that outranks every earlier one', async () => {
    await saveWorkout({ startedAt: 10 }, [{ weightKg: 57.5 }, { weightKg: 100, isWarmup: true }]);
    const session = await saveWorkout({ startedAt: 20 }, [{ weightKg: 60 }]);

    expect(await listPersonalBests(store.database, session.id)).toMatchObject([
      { set: { weightKg: 60 }, previousBest: { weightKg: 57.5 } },
    ]);
  });

  it('reports none for an equal set', async () => {
    await saveWorkout({ startedAt: 10 }, [{ weightKg: 60 }]);
    const session = await saveWorkout({ startedAt: 20 }, [{ weightKg: 60 }]);

    expect(await listPersonalBests(store.database, session.id)).toEqual([]);
  });

  it("reports none for an exercise's first session", async () => {
    const session = await saveWorkout({ startedAt: 10 }, [{ weightKg: 60 }]);

    expect(await listPersonalBests(store.database, session.id)).toEqual([]);
  });
});
