import type { Database } from '@/database/database';
import { filterNewSessions } from '@/database/repositories/workout-imports';
import type { CsvOptions } from '@/domain/workout-import/csv-format';
import { CsvFileError } from '@/domain/workout-import/import-errors';
import type { ImportedSession } from '@/domain/workout-import/imported-sessions';
import { parseWorkoutCsvInSteps, type ParsedWorkouts } from '@/domain/workout-import/parse-workout-csv';

export type ImportSource = { fileName: string; text: string; options: CsvOptions };

export type ImportPreview = ParsedWorkouts & { source: ImportSource; newSessions: ImportedSession[] };

async function parseWithoutBlocking({ text, options }: ImportSource): Promise<ParsedWorkouts> {
  const steps = parseWorkoutCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) {
    await new Promise((resolve) => setTimeout(resolve));
    step = steps.next();
  }
  return step.value;
}

export async function buildImportPreview(database: Database, source: ImportSource): Promise<ImportPreview> {
  const parsedWorkouts = await parseWithoutBlocking(source);
  if (parsedWorkouts.sessions.length === 0 && parsedWorkouts.rejectedRows.length === 0) {
    throw new CsvFileError('This file has a header row but no sets. Export your workouts again.');
  }
  return { ...parsedWorkouts, source, newSessions: await filterNewSessions(database, parsedWorkouts.sessions) };
}
