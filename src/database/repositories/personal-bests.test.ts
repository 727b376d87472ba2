import type { Database } from '@/database/database';
import type { Store } from '@/database/store';
import type { SetEntry } from '@/domain/records';
import { createWorkoutSession } from '@test/factories/training';
import { createStore, explainQuery, saveWorkout } from '@test/sqlite';
import { findBestSet, findPreviousBest, listPersonalBests } from './personal-bests';

let store: Store;

beforeEach(async () => {
  store = await createStore();
});

describe('findBestSet', () => {
  async function findBestAmong(sets: Partial<SetEntry>[]) {
    await saveWorkout(store, {}, sets);
    return findBestSet(store.database, 'Back squat');
  }

  it('ranks by estimated 1RM instead of weight', async () => {
    const sets = [
      { weightKg: 70, reps: 1 },
      { weightKg: 60, reps: 10 },
    ];

    expect(await findBestAmong(sets)).toMatchObject({ weightKg: 60 });
  });

  it('ranks equal estimates by reps', async () => {
    const sets = [
      { weightKg: 80, reps: 5 },
      { weightKg: 70, reps: 10 },
    ];

    expect(await findBestAmong(sets)).toMatchObject({ reps: 10 });
  });

  it('ranks sets with no weight and with 0 kg alike, by reps', async () => {
    const sets = [
      { weightKg: 0, reps: 8 },
      { weightKg: null, reps: 12 },
    ];

    expect(await findBestAmong(sets)).toMatchObject({ reps: 12 });
  });

  it('ranks carries by weight', async () => {
    const sets = [20, 40].map((weightKg) => ({ weightKg, reps: null, distanceM: 40 }));

    expect(await findBestAmong(sets)).toMatchObject({ weightKg: 40 });
  });

  it('ranks holds by duration', async () => {
    const sets = [30, 45].map((durationSec) => ({ weightKg: null, reps: null, durationSec }));

    expect(await findBestAmong(sets)).toMatchObject({ durationSec: 45 });
  });

  it('ranks the fastest of equal distances first', async () => {
    const sets = [null, 1920, 1680].map((durationSec) => ({
      weightKg: null,
      reps: null,
      distanceM: 5000,
      durationSec,
    }));

    expect(await findBestAmong(sets)).toMatchObject({ durationSec: 1680 });
  });

  it('never takes a warm-up as the best set', async () => {
    expect(await findBestAmong([{ isWarmup: true }])).toBeNull();
  });

  it('dates the best set by the day on which it was first reached', async () => {
    await saveWorkout(store, { date: '2027-01-11', startedAt: 20 }, [{}]);
    await saveWorkout(store, { date: '2027-01-04', startedAt: 10 }, [{}]);

    expect(await findBestSet(store.database, 'Back squat')).toMatchObject({ date: '2027-01-04' });
  });
});

it.each<[string, (database: Database) => Promise<unknown>]>([
  ['findBestSet', (database) => findBestSet(database, 'Back squat')],
  ['findPreviousBest', (database) => findPreviousBest(database, createWorkoutSession(), 'Back squat')],
])('%s reads the sets in the order of an index instead of sorting them', async (_name, runQuery) => {
  expect(await explainQuery(runQuery)).toEqual([
    'SEARCH set_entries USING INDEX set_entries_best_first (exercise=?)',
    'SEARCH workout_sessions USING INDEX sqlite_autoindex_workout_sessions_1 (id=?)',
  ]);
});

describe('listPersonalBests', () => {
  it('reports a set that outranks every earlier one', async () => {
    await saveWorkout(store, { startedAt: 10 }, [{ weightKg: 57.5 }]);
    const { session } = await saveWorkout(store, { startedAt: 20 }, [{ weightKg: 60 }]);

    expect(await listPersonalBests(store.database, session.id)).toMatchObject([
      { set: { weightKg: 60 }, previousBest: { weightKg: 57.5 } },
    ]);
  });

  it('still reports a set that a later session outranks', async () => {
    await saveWorkout(store, { startedAt: 10 }, [{ weightKg: 57.5 }]);
    const { session } = await saveWorkout(store, { startedAt: 20 }, [{ weightKg: 60 }]);
    await saveWorkout(store, { startedAt: 30 }, [{ weightKg: 62.5 }]);

    expect(await listPersonalBests(store.database, session.id)).toMatchObject([{ set: { weightKg: 60 } }]);
  });

  it('reports none for an equal set', async () => {
    await saveWorkout(store, { startedAt: 10 }, [{ weightKg: 60 }]);
    const { session } = await saveWorkout(store, { startedAt: 20 }, [{ weightKg: 60 }]);

    expect(await listPersonalBests(store.database, session.id)).toEqual([]);
  });

  it("reports none for an exercise's first session", async () => {
    const { session } = await saveWorkout(store, { startedAt: 10 }, [{ weightKg: 60 }]);

    expect(await listPersonalBests(store.database, session.id)).toEqual([]);
  });
});
