import { useSheet } from '@/components/sheets/use-sheet';
import { listSavedSessions } from '@/database/repositories/workout-sessions';
import { BLANK_WORKOUT, listRepeatableSessions, type WorkoutTemplate } from '@/domain/training/workout-sessions';
import { useAccount } from '@/hooks/use-account';
import { StartWorkoutSheet } from './start-workout-sheet';
import { useStartWorkout } from './use-start-workout';

const RECENT_SESSION_COUNT = 60;

/** Returns the function that offers a blank workout or a repeat. With nothing to repeat, it starts the blank one. */
export function useChooseWorkout(): () => Promise<void> {
  const { store } = useAccount();
  const openSheet = useSheet();
  const startWorkout = useStartWorkout();

  return async () => {
    const sessions = listRepeatableSessions(await listSavedSessions(store.database, RECENT_SESSION_COUNT));
    if (sessions.length === 0) return startWorkout(BLANK_WORKOUT);

    const template = await openSheet<WorkoutTemplate>((close) => (
      <StartWorkoutSheet recentSessions={sessions} onChoose={close} />
    ));
    if (template) await startWorkout(template);
  };
}
