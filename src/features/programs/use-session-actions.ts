import { skipSession } from '@/database/repositories/schedule-overrides';
import { saveWorkoutSession } from '@/database/repositories/workout-sessions';
import { countRemainingDays } from '@/domain/programs/enrollments';
import { buildWorkoutTemplate, type NextSession } from '@/domain/programs/next-session';
import { buildWorkoutSession } from '@/domain/training/workout-sessions';
import { useStartWorkout } from '@/features/workouts/use-start-workout';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

type SessionActions = {
  startSession: (nextSession: NextSession) => Promise<void>;
  markDone: (nextSession: NextSession) => Promise<boolean>;
  markSkipped: (nextSession: NextSession) => Promise<boolean>;
};

export function useSessionActions(): SessionActions {
  const today = useToday();
  const write = useWrite();
  const startWorkout = useStartWorkout();

  function markDone(nextSession: NextSession): Promise<boolean> {
    const { enrollment, programDay } = nextSession;
    const startedAt = Date.now();
    const session = buildWorkoutSession(buildWorkoutTemplate(nextSession), {
      // A second tap, or a second phone, overwrites this session instead of adding one.
      id: `${enrollment.id}:${programDay.week}:${programDay.day}`,
      date: today,
      startedAt,
    });
    const isLastDay = countRemainingDays(enrollment) === 1;
    const undoMessage = isLastDay ? `${enrollment.programSnapshot.name} completed` : `${programDay.name} done`;
    return write((writer) => saveWorkoutSession(writer, { ...session, endedAt: startedAt }), { undoMessage });
  }

  function markSkipped(nextSession: NextSession): Promise<boolean> {
    const undoMessage = `${nextSession.programDay.name} skipped`;
    return write((writer) => skipSession(writer, nextSession, today), { undoMessage });
  }

  return { startSession: (nextSession) => startWorkout(buildWorkoutTemplate(nextSession)), markDone, markSkipped };
}
