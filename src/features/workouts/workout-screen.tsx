import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/screens/navigate-back';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { ExerciseSkeleton } from './log/exercise-skeleton';
import { WorkoutEditor } from './log/workout-editor';
import { WorkoutLog } from './log/workout-log';
import { WorkoutSummary } from './summary/workout-summary';
import { useWorkout } from './use-workout';

export function WorkoutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WorkoutView key={id} sessionId={id} />;
}

/** Shows the log while the session is in progress, and its summary or editor once it is saved. */
export function WorkoutView({ sessionId }: { sessionId: string }) {
  const workout = useWorkout(sessionId);
  const [isEditing, setIsEditing] = useState(false);

  if (workout?.session.status === 'in_progress') return <WorkoutLog workout={workout} />;
  if (workout?.session.status === 'saved') {
    if (isEditing) return <WorkoutEditor workout={workout} onDone={() => setIsEditing(false)} />;
    return <WorkoutSummary workout={workout} onEdit={() => setIsEditing(true)} />;
  }

  return (
    <StackScreen title="Workout">
      <StackScrollView>
        {workout === undefined ? (
          <ExerciseSkeleton rowCount={3} />
        ) : (
          <EmptyState
            illustration="workout"
            title="This workout was removed"
            message="Your other workouts are in Train."
          >
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        )}
      </StackScrollView>
    </StackScreen>
  );
}
