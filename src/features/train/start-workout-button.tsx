import Plus from 'lucide-react-native/icons/plus';
import { uniqueBy } from 'remeda';
import { Button } from '@/components/button';
import { useSheet } from '@/components/sheets/use-sheet';
import type { WorkoutSession } from '@/domain/records';
import { formatExerciseNames } from '@/domain/training/workout-format';
import { BLANK_WORKOUT, buildRepeatTemplate } from '@/domain/training/workout-sessions';
import { useOpenWorkouts } from '@/features/workouts/use-open-workouts';
import { useStartWorkout } from '@/features/workouts/use-start-workout';
import { StartWorkoutSheet, type WorkoutSource } from './start-workout-sheet';

const MAX_RECENT_SESSION_COUNT = 5;

/** With no earlier session to repeat, it starts a blank workout without asking. */
export function StartWorkoutButton({ savedSessions }: { savedSessions: WorkoutSession[] }) {
  const openSheet = useSheet();
  const startWorkout = useStartWorkout();
  const openWorkouts = useOpenWorkouts();
  // The card of an open workout holds the next step, and the rest timer needs the room.
  if (openWorkouts?.length !== 0) return null;

  async function chooseWorkout(): Promise<void> {
    const repeatableSessions = savedSessions.filter((session) => session.plannedExercises.length > 0);
    if (repeatableSessions.length === 0) return startWorkout(BLANK_WORKOUT);

    const distinctSessions = uniqueBy(repeatableSessions, (session) => session.name + formatExerciseNames(session));
    const source = await openSheet<WorkoutSource>((close) => (
      <StartWorkoutSheet recentSessions={distinctSessions.slice(0, MAX_RECENT_SESSION_COUNT)} onChoose={close} />
    ));
    if (source) await startWorkout(source === 'blank' ? BLANK_WORKOUT : buildRepeatTemplate(source));
  }

  return <Button label="Start a workout" icon={Plus} onPress={chooseWorkout} />;
}
