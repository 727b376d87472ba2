import { createSetEntry } from '@test/factories/training';
import { buildEmptyExercise } from './logged-exercises';
import { formatSet } from './measure-format';
import { convertToKilograms } from './measure-units';
import { buildSetRows } from './set-rows';

const squat = buildEmptyExercise({ exercise: 'Back squat', measureType: 'weight_reps' }, 3);

function buildRows(overrides: Partial<Parameters<typeof buildSetRows>[0]> = {}) {
  return buildSetRows({ exercise: squat, lastSets: [], drafts: [], effortType: 'rpe', units: 'metric', ...overrides });
}

function createLastSets(weightsKg: number[]) {
  return weightsKg.map((weightKg) => createSetEntry({ weightKg }));
}

describe('prefill', () => {
  it('takes each row from the same set last time, and an extra row from the row above', () => {
    const rows = buildRows({ lastSets: createLastSets([60, 70]) });

    expect(rows.map((row) => row.values.weightKg)).toEqual([60, 70, 70]);
  });

  it('carries a typed weight down to the rows that had the same weight last time', () => {
    const rows = buildRows({ lastSets: createLastSets([60, 60, 80]), drafts: [{ texts: { weightKg: '62.5' } }] });

    expect(rows.map((row) => row.values.weightKg)).toEqual([62.5, 62.5, 80]);
  });

  it("prefers a program's target to last time's reps", () => {
    const [row] = buildRows({ exercise: { ...squat, reps: 8 }, lastSets: [createSetEntry({ reps: 7 })] });

    expect(row.values.reps).toBe(8);
  });

  it('leaves the weight empty for a set that had none last time', () => {
    const exercise = { ...squat, exercise: 'Pull-up' };
    const lastSets = [createSetEntry({ weightKg: 20 }), createSetEntry({ weightKg: null })];

    expect(buildRows({ exercise, lastSets })[1].values.weightKg).toBeNull();
  });

  it('starts a new barbell exercise with the empty bar', () => {
    expect(buildRows()[0].values.weightKg).toBe(20);
  });

  it('never includes effort', () => {
    const ratedSet = createSetEntry({ effortType: 'rpe', effortValue: 8 });

    const rows = buildRows({ exercise: { ...squat, slots: [ratedSet, null] }, lastSets: [ratedSet, ratedSet] });

    expect(rows[1].values.effortValue).toBeNull();
  });

  it("repeats last time's warm-ups outside a program", () => {
    const rows = buildRows({ lastSets: [createSetEntry({ isWarmup: true }), createSetEntry()] });

    expect(rows.map((row) => row.values.isWarmup)).toEqual([true, false, false]);
  });

  it("matches a program's first set with last time's first working set", () => {
    const lastSets = [createSetEntry({ weightKg: 30, isWarmup: true }), createSetEntry({ weightKg: 60 })];

    const [row] = buildRows({ exercise: { ...squat, reps: 5 }, lastSets });

    expect(row.values).toMatchObject({ weightKg: 60, isWarmup: false });
  });
});

describe('typed text', () => {
  it.each(['65,5', '65.5'])('reads the weight %j as 65.5', (text) => {
    expect(buildRows({ drafts: [{ texts: { weightKg: text } }] })[0].values.weightKg).toBe(65.5);
  });

  it('reports the invalid field alone', () => {
    const [row] = buildRows({ drafts: [{ texts: { weightKg: '60', reps: '5', effortValue: '11' } }] });

    expect(row.errors).toEqual([{ field: 'effortValue', message: 'RPE goes from 1 to 10, in steps of 0.5' }]);
  });

  it('keeps the text of every field beside an invalid one', () => {
    const [row] = buildRows({ drafts: [{ texts: { weightKg: '60', reps: '5', effortValue: '11' } }] });

    expect(row.cells.map((cell) => cell.text)).toEqual(['60', '5', '11']);
  });

  it('requires reps', () => {
    expect(buildRows()[0].errors).toEqual([{ field: 'reps', message: 'Enter your reps' }]);
  });

  it('keeps 233 lb when the reps of that set are edited in kilograms', () => {
    const weightKg = convertToKilograms(233, 'imperial');
    const exercise = { ...squat, slots: [createSetEntry({ weightKg })] };

    const [row] = buildRows({ exercise, drafts: [{ texts: { reps: '6' } }] });

    expect(formatSet(row.values, 'imperial')).toBe('233 lb × 6');
  });

  it('reads the effort of an unticked set on the current scale', () => {
    const drafts = [{ values: { effortType: 'rpe', effortValue: 8 }, texts: { effortValue: '2' } } as const];

    expect(buildRows({ effortType: 'rir', drafts })[0].values).toMatchObject({ effortType: 'rir', effortValue: 2 });
  });

  it('keeps the effort scale of a saved set', () => {
    const exercise = { ...squat, slots: [createSetEntry({ effortType: 'rir', effortValue: 2 })] };

    const [row] = buildRows({ exercise, effortType: 'rpe', drafts: [{ texts: { effortValue: '0' } }] });

    expect(row.values).toMatchObject({ effortType: 'rir', effortValue: 0 });
  });
});
