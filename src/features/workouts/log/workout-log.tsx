import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { sumBy } from 'remeda';
import { Button } from '@/components/button';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { formatCount } from '@/domain/numbers';
import { buildLoggedExercises } from '@/domain/training/logged-exercises';
import { formatClockDuration } from '@/domain/training/measure-format';
import { selectEndedAt, type Workout } from '@/domain/training/workout-sessions';
import { WorkoutReminderOffer } from '@/features/reminders/workout-reminder-offer';
import { LogRestTimer } from '@/features/rest-timer/log-rest-timer';
import { useSecondClock } from '@/hooks/use-clock';
import { ExerciseList } from './exercise-list';
import { useEndWorkout } from './use-end-workout';
import { WorkoutOptions } from './workout-options';

// The last row scrolls clear of the rest timer.
const REST_TIMER_CLEARANCE = 96;

export function WorkoutLog({ workout }: { workout: Workout }) {
  const { session, sets } = workout;
  const { finishWorkout, discardWorkout } = useEndWorkout(workout);
  const rowCount = sumBy(buildLoggedExercises(workout), ({ slots }) => slots.length);
  const isComplete = rowCount > 0 && sets.length === rowCount;

  return (
    <StackScreen
      title={session.name}
      subtitle={<WorkoutProgress workout={workout} rowCount={rowCount} />}
      backIcon={ChevronDown}
      headerAction={
        <Button
          label="Finish"
          variant={isComplete ? 'primary' : 'outline'}
          size="small"
          onPress={() => void finishWorkout()}
        />
      }
    >
      <StackScrollView>
        <ExerciseList workout={workout} firstSetNotice={<WorkoutReminderOffer />} />
        <View style={styles.options}>
          <WorkoutOptions session={session} onDiscard={discardWorkout} />
        </View>
      </StackScrollView>
      <LogRestTimer />
    </StackScreen>
  );
}

function WorkoutProgress({ workout, rowCount }: { workout: Workout; rowCount: number }) {
  const elapsedSec = useSecondClock((now) =>
    Math.floor((selectEndedAt(workout, now.getTime()) - workout.session.startedAt) / 1000)
  );
  const elapsedText = formatClockDuration(elapsedSec);
  return rowCount > 0 ? `${elapsedText} · ${workout.sets.length} of ${formatCount(rowCount, 'set')}` : elapsedText;
}

const styles = StyleSheet.create({
  options: { paddingBottom: REST_TIMER_CLEARANCE },
});
