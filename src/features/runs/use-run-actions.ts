import { getUnixTime } from 'date-fns/getUnixTime';
import { updateRunClock } from '@/database/repositories/runs';
import { discardWorkoutSession, finishRun } from '@/database/repositories/workout-sessions';
import { pauseClock, resumeClock, skipInterval, type RunClock } from '@/domain/runs/run-clock';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import type { GuidedRun } from './use-guided-run';

type RunActions = {
  startRun: () => Promise<boolean>;
  pauseRun: () => Promise<boolean>;
  resumeRun: () => Promise<boolean>;
  skipCurrentInterval: () => Promise<boolean>;
  saveRun: (distanceM: number | null) => Promise<boolean>;
  discardRun: () => Promise<boolean>;
};

export function useRunActions({ session, intervals }: GuidedRun): RunActions {
  const today = useToday();
  const write = useWrite();

  function writeClock(updateClock: (clock: RunClock, nowSec: number) => RunClock): Promise<boolean> {
    const nowSec = getUnixTime(Date.now());
    return write((writer) => updateRunClock(writer, session.id, (clock) => updateClock(clock, nowSec)));
  }

  function startRun(): Promise<boolean> {
    const startedAt = Date.now();
    return write(async (writer) => {
      // The session was created when its screen opened, which can be long before the member started the clock.
      await writer.updateRecord('workoutSession', session.id, { date: today, startedAt });
      await updateRunClock(writer, session.id, (clock) => resumeClock(clock, getUnixTime(startedAt)));
    });
  }

  function saveRun(distanceM: number | null): Promise<boolean> {
    return write((writer) => finishRun(writer, session, { now: Date.now(), distanceM }));
  }

  return {
    startRun,
    pauseRun: () => writeClock(pauseClock),
    resumeRun: () => writeClock(resumeClock),
    skipCurrentInterval: () => writeClock((clock, nowSec) => skipInterval(intervals, clock, nowSec)),
    saveRun,
    discardRun: () => write((writer) => discardWorkoutSession(writer, session.id), { undoMessage: 'Run discarded' }),
  };
}
