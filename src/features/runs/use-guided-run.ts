import type { Database } from '@/database/database';
import { getLocalValueTopic } from '@/database/local-values';
import { findRecord } from '@/database/record-tables';
import { readRunClock, RUN_CLOCK } from '@/database/repositories/runs';
import type { WorkoutSession } from '@/domain/records';
import { buildIntervals, type Interval } from '@/domain/runs/intervals';
import type { RunClock } from '@/domain/runs/run-clock';
import { useStoreQuery } from '@/hooks/use-store-query';

export type GuidedRun = { session: WorkoutSession; intervals: Interval[]; clock: RunClock };

async function findGuidedRun(database: Database, sessionId: string | null): Promise<GuidedRun | null> {
  const session = sessionId === null ? null : await findRecord(database, 'workoutSession', sessionId);
  if (!session) return null;
  const clock = await readRunClock(database, session.id);
  return { session, intervals: buildIntervals(session.plannedExercises), clock };
}

/** Returns undefined while loading, and null if there is no such session. */
export function useGuidedRun(sessionId: string | null): GuidedRun | null | undefined {
  return useStoreQuery({
    key: ['guidedRun', sessionId],
    topics: ['workoutSession', getLocalValueTopic(RUN_CLOCK)],
    read: (database) => findGuidedRun(database, sessionId),
  });
}
