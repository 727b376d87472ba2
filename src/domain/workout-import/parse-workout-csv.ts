import { detectCsvFormat, type CsvOptions } from './csv-format';
import { isSetRow, needsUnit } from './csv-sets';
import { readCell, readCsvRows, ROWS_PER_STEP } from './csv-table';
import { CsvRowError } from './import-errors';
import type { ImportedSession } from './imported-sessions';
import { SessionCollector } from './session-collector';

export type RejectedRow = { rowNumber: number; exercise: string; reason: string };

export type ParsedWorkouts = {
  /** Oldest first. */
  sessions: ImportedSession[];
  rejectedRows: RejectedRow[];
  /** Whether the file has weights without a unit, so that `weightUnit` applied. */
  needsWeightUnit: boolean;
  needsDistanceUnit: boolean;
};

/** `parseWorkoutCsv` as a generator that yields after each short step, so that a screen can stay responsive. */
export function* parseWorkoutCsvInSteps(text: string, options: CsvOptions): Generator<void, ParsedWorkouts> {
  const rows = (yield* readCsvRows(text)).filter(isSetRow);
  const collector = new SessionCollector(detectCsvFormat(rows, options));
  const rejectedRows: RejectedRow[] = [];
  let needsWeightUnit = false;
  let needsDistanceUnit = false;

  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield;
    needsWeightUnit ||= needsUnit(row, 'weight');
    needsDistanceUnit ||= needsUnit(row, 'distance');
    try {
      collector.addRow(row);
    } catch (error) {
      if (!(error instanceof CsvRowError)) throw error;
      rejectedRows.push({ rowNumber: row.rowNumber, exercise: readCell(row, 'exercise'), reason: error.message });
    }
  }
  return { sessions: collector.listSessions(), rejectedRows, needsWeightUnit, needsDistanceUnit };
}

/** Reads an export of Strong, Hevy or FitNotes. Throws a `CsvFileError` if the file cannot be read at all. */
export function parseWorkoutCsv(text: string, options: CsvOptions): ParsedWorkouts {
  const steps = parseWorkoutCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
