import { Redirect, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/screens/navigate-back';
import { StackScreen } from '@/components/screens/stack-screen';
import { RunPreviewSkeleton } from './run-preview';
import { RunView } from './run-view';
import { useGuidedRun } from './use-guided-run';

export function RunScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const run = useGuidedRun(id);

  if (run?.session.status === 'in_progress') return <RunView run={run} />;
  if (run?.session.status === 'saved') return <Redirect href={{ pathname: '/workouts/[id]', params: { id } }} />;
  return (
    <StackScreen title="Run">
      {run === undefined ? (
        <RunPreviewSkeleton />
      ) : (
        <EmptyState illustration="workout" title="This run is closed" message="Find your next session in Train.">
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
