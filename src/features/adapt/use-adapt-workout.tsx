import { useSheet } from '@/components/sheets/use-sheet';
import type { NextSession } from '@/domain/programs/next-session';
import { useSessionActions } from '@/features/programs/use-session-actions';
import { WorkoutAdaptSheet } from './workout-adapt-sheet';

/** Returns the function that opens the Adapt sheet for a program's next session. */
export function useAdaptWorkout(): (nextSession: NextSession) => void {
  const openSheet = useSheet();
  const { startSession } = useSessionActions();

  async function adaptWorkout(nextSession: NextSession): Promise<void> {
    const shouldStart = await openSheet<boolean>((close) => (
      <WorkoutAdaptSheet nextSession={nextSession} onStart={() => close(true)} onClose={close} />
    ));
    if (shouldStart) await startSession(nextSession);
  }

  return (nextSession) => void adaptWorkout(nextSession);
}
