import { getUnixTime } from 'date-fns/getUnixTime';
import type { Database } from '@/database/database';
import { readLocalValue, type LocalValue } from '@/database/local-values';
import type { RecordWriter } from '@/database/record-writer';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { buildIntervals } from '@/domain/runs/intervals';
import { createRunClock, getRunProgress, runClockSchema, type RunClock } from '@/domain/runs/run-clock';

export const RUN_EXERCISE = 'Run';

export type RunEnd = { now: number; distanceM: number | null };

/** The clock of the latest run that was started on this phone. */
export const RUN_CLOCK: LocalValue<RunClock | null> = {
  key: 'runClock',
  schema: runClockSchema.nullable(),
  defaultValue: null,
};

export async function readRunClock(database: Database, sessionId: string): Promise<RunClock> {
  const clock = await readLocalValue(database, RUN_CLOCK);
  return clock?.sessionId === sessionId ? clock : createRunClock(sessionId);
}

export async function updateRunClock(
  writer: RecordWriter,
  sessionId: string,
  updateClock: (clock: RunClock) => RunClock
): Promise<void> {
  await writer.saveLocalValue(RUN_CLOCK, updateClock(await readRunClock(writer.database, sessionId)));
}

/**
 * Returns the whole session as one set. The time includes the walks, because the distance does and pace divides the two.
 * A run with neither has no set.
 */
export async function buildRunSet(
  database: Database,
  session: WorkoutSession,
  { now, distanceM }: RunEnd
): Promise<SetEntry | null> {
  const clock = await readRunClock(database, session.id);
  const { elapsedSec } = getRunProgress(buildIntervals(session.plannedExercises), clock, getUnixTime(now));
  if (elapsedSec === 0 && distanceM === null) return null;

  return {
    id: `${session.id}:run`,
    sessionId: session.id,
    exercise: RUN_EXERCISE,
    order: 0,
    weightKg: null,
    reps: null,
    distanceM,
    durationSec: elapsedSec > 0 ? elapsedSec : null,
    effortType: null,
    effortValue: null,
    isWarmup: false,
    completedAt: session.startedAt + elapsedSec * 1000,
  };
}
