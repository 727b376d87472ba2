import type { EffortType, UnitSystem } from '@/api/generated/schema';
import type { SetEntry } from '@/domain/records';
import type { LoggedExercise } from './logged-exercises';
import { getBarWeightKg, isBarbellExercise } from './plates';
import { listSetFields, MEASURE_FIELDS, type MeasureField, type SetField, type SetValues } from './set-fields';
import { findMissingValueError, getFieldInput, type SetError } from './set-input';

/** The unsaved state of a row. */
export type SetDraft = {
  /** What the member typed. Every other field keeps its unrounded value. */
  texts?: Partial<Record<SetField, string>>;
  /** Overrides the prefill of a row without a saved set. */
  values?: Partial<SetValues>;
};

export type RowState = 'saved' | 'active' | 'upcoming';

export type SetRow = {
  index: number;
  /** Counts warm-up sets and working sets separately, from 1. */
  setNumber: number;
  savedSet: SetEntry | null;
  lastSet: SetEntry | undefined;
  values: SetValues;
  cells: { field: SetField; text: string }[];
  errors: SetError[];
  isEdited: boolean;
};

type RowSources = {
  exercise: LoggedExercise;
  /** The sets of this exercise in the latest earlier session that has any. */
  lastSets: SetEntry[];
  drafts: (SetDraft | undefined)[];
  effortType: EffortType;
  units: UnitSystem;
};

type RowPosition = { isWarmup: boolean; lastSet: SetEntry | undefined; previousRow: SetRow | undefined };

const EMPTY_FIELDS = { weightKg: null, reps: null, distanceM: null, durationSec: null, effortValue: null };

/** Rows with a target are a program's working sets. Other exercises open with as many warm-ups as last time. */
function isWarmupByDefault({ exercise, lastSets }: RowSources, precedingRows: SetRow[]): boolean {
  const hasTarget = Boolean(exercise.reps ?? exercise.durationSec ?? exercise.distanceM);
  const wasWarmup = lastSets[precedingRows.length]?.isWarmup ?? false;
  return !hasTarget && wasWarmup && precedingRows.every((row) => row.values.isWarmup);
}

/** A field follows the row above, unless last time it differed from that row, as in a pyramid. */
function prefillField(field: MeasureField, { exercise, units }: RowSources, position: RowPosition): number | null {
  const { isWarmup, lastSet, previousRow } = position;
  const target = field === 'weightKg' || (isWarmup && lastSet) ? null : exercise[field];
  const expectedValue = target ?? lastSet?.[field] ?? null;

  if (previousRow) {
    const previousExpectedValue = target ?? previousRow.lastSet?.[field];
    const hasNoExpectation = expectedValue === null && !lastSet;
    if (hasNoExpectation || expectedValue === previousExpectedValue) return previousRow.values[field];
  }
  if (expectedValue === null && field === 'weightKg' && isBarbellExercise(exercise.exercise))
    return getBarWeightKg(units);
  return expectedValue;
}

function prefillValues(sources: RowSources, position: RowPosition): SetValues {
  const values: SetValues = { ...EMPTY_FIELDS, effortType: sources.effortType, isWarmup: position.isWarmup };
  for (const field of MEASURE_FIELDS[sources.exercise.measureType])
    values[field] = prefillField(field, sources, position);
  return values;
}

function readSavedValues(set: SetEntry, defaultEffortType: EffortType): SetValues {
  const { weightKg, reps, distanceM, durationSec, effortValue, effortType, isWarmup } = set;
  return { weightKg, reps, distanceM, durationSec, effortValue, effortType: effortType ?? defaultEffortType, isWarmup };
}

/** An unticked set loses its effort when the exercise changes to the other scale. */
function readDraftValues(values: SetDraft['values'], effortType: EffortType): Partial<SetValues> {
  return values?.effortType === effortType ? values : { ...values, effortType, effortValue: null };
}

function applyTypedTexts(
  baseValues: SetValues,
  texts: SetDraft['texts'],
  { exercise, units }: RowSources
): Pick<SetRow, 'values' | 'cells' | 'errors'> {
  const values = { ...baseValues };
  const cells: SetRow['cells'] = [];
  const errors: SetError[] = [];

  for (const field of listSetFields(exercise.measureType)) {
    const input = getFieldInput(field, values.effortType, units);
    const typedText = texts?.[field];
    const value = values[field];
    cells.push({ field, text: typedText ?? (value === null ? '' : input.formatValue(value)) });
    if (typedText === undefined) continue;

    const typedValue = typedText.trim() === '' ? null : input.parseText(typedText);
    if (typedValue === null || input.isValid(typedValue)) values[field] = typedValue;
    else errors.push({ field, message: input.errorMessage });
  }

  const missingValueError = findMissingValueError(values, exercise.measureType);
  if (missingValueError && errors.length === 0) errors.push(missingValueError);
  return { values, cells, errors };
}

/** Builds the rows of one exercise: each starts from its saved set or a prefill, with the member's draft on top. */
export function buildSetRows(sources: RowSources): SetRow[] {
  const rows: SetRow[] = [];
  for (const [index, savedSet] of sources.exercise.slots.entries()) {
    const draft = sources.drafts[index];
    const isWarmup = savedSet?.isWarmup ?? draft?.values?.isWarmup ?? isWarmupByDefault(sources, rows);
    const sameKindRows = rows.filter((row) => row.values.isWarmup === isWarmup);
    const lastSet = sources.lastSets.filter((set) => set.isWarmup === isWarmup)[sameKindRows.length];
    const baseValues = savedSet
      ? readSavedValues(savedSet, sources.effortType)
      : {
          ...prefillValues(sources, { isWarmup, lastSet, previousRow: sameKindRows.at(-1) }),
          ...readDraftValues(draft?.values, sources.effortType),
        };

    rows.push({
      index,
      setNumber: sameKindRows.length + 1,
      savedSet,
      lastSet,
      isEdited: draft?.texts !== undefined,
      ...applyTypedTexts(baseValues, draft?.texts, sources),
    });
  }
  return rows;
}

/** Returns "set 2" or "warm-up 1". */
export function formatRowName({ values, setNumber }: SetRow): string {
  return `${values.isWarmup ? 'warm-up' : 'set'} ${setNumber}`;
}

export function getRowState({ savedSet, isEdited }: SetRow, isNext: boolean): RowState {
  if (isEdited || isNext) return 'active';
  return savedSet ? 'saved' : 'upcoming';
}
