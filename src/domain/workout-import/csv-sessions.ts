import { MAX_NAME_LENGTH } from '@/domain/limits';
import { normaliseName } from '@/domain/names';
import type { WorkoutSession } from '@/domain/records';
import { findExercise } from '@/domain/training/exercise-library';
import { BLANK_WORKOUT } from '@/domain/training/workout-sessions';
import { parseCsvDateTime } from './csv-dates';
import type { CsvFormat } from './csv-format';
import { parseCsvDuration } from './csv-numbers';
import { readCell, type CsvRow } from './csv-table';
import { CsvRowError } from './import-errors';

// A set id contains both names, and must fit the server's limit of 200 characters.
const WORKOUT_KEY_LENGTH = 40;
const EXERCISE_KEY_LENGTH = 120;

/** `key` derives from the file alone, so that a change to the library changes no id. */
export type CsvExercise = { key: string; name: string };

/** Counts code points, because the server refuses half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('').trim();
}

function readName(row: CsvRow, field: 'exercise' | 'workoutName'): string {
  return truncateText(
    readCell(row, field)
      .normalize()
      .replace(/[\s\0]+/g, ' '),
    MAX_NAME_LENGTH
  );
}

export function readExercise(row: CsvRow): CsvExercise {
  const name = readName(row, 'exercise');
  if (name === '') throw new CsvRowError('No exercise name');
  return { key: truncateText(normaliseName(name), EXERCISE_KEY_LENGTH), name: findExercise(name)?.name ?? name };
}

function readEndedAt(row: CsvRow, format: CsvFormat, startedAt: number): number | null {
  const durationSec = parseCsvDuration(readCell(row, 'workoutDuration'), format.decimalSeparator);
  if (durationSec) return startedAt + Math.round(durationSec) * 1000;
  const end = parseCsvDateTime(readCell(row, 'end'), format.dateOrder);
  return end && end.timestamp > startedAt ? end.timestamp : null;
}

/** Returns the session that `row` belongs to, without its exercises. */
export function readSession(row: CsvRow, format: CsvFormat): WorkoutSession {
  const startText = readCell(row, 'start');
  const start = parseCsvDateTime(startText, format.dateOrder);
  if (!start) throw new CsvRowError(startText === '' ? 'No date' : `“${startText}” is not a date like 2026-03-25`);
  if (format.today && start.date > format.today) throw new CsvRowError(`“${startText}” is in the future`);

  const name = readName(row, 'workoutName');
  return {
    ...BLANK_WORKOUT,
    // The id omits seconds, which spreadsheets drop, and the timestamp, which depends on the phone's time zone.
    id: `import:${start.date}:${start.minuteOfDay}:${truncateText(normaliseName(name), WORKOUT_KEY_LENGTH)}`,
    name: name || BLANK_WORKOUT.name,
    date: start.date,
    startedAt: start.timestamp,
    endedAt: readEndedAt(row, format, start.timestamp),
    status: 'saved',
  };
}
