import { router } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ProgressBar } from '@/components/progress-bar';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { formatCount } from '@/domain/numbers';
import { PreviewStep } from './preview-step';
import { StartStep } from './start-step';
import { useWorkoutImport } from './use-workout-import';

export function ImportScreen() {
  return (
    <StackScreen title="Import workouts">
      <CurrentStep />
    </StackScreen>
  );
}

function CurrentStep() {
  const { state, chooseFile, changeOptions, startImport, undoImport } = useWorkoutImport();

  switch (state.step) {
    case 'start':
      return <StartStep errorMessage={state.errorMessage} onChooseFile={chooseFile} onUndo={undoImport} />;
    case 'dateOrder':
      return (
        <StackScrollView>
          <EmptyState illustration="plan" title="Which comes first?" message={state.message}>
            <Button
              label="Day, then month"
              variant="outline"
              onPress={() => changeOptions(state.source, { dateOrder: 'dayFirst' })}
            />
            <Button
              label="Month, then day"
              variant="outline"
              onPress={() => changeOptions(state.source, { dateOrder: 'monthFirst' })}
            />
            <Button label="Choose another file" variant="plain" onPress={chooseFile} />
          </EmptyState>
        </StackScrollView>
      );
    case 'preview':
      return (
        <PreviewStep
          preview={state.preview}
          isUpdating={state.isUpdating}
          onChangeOptions={(options) => changeOptions(state.preview.source, options)}
          onChooseFile={chooseFile}
          onImport={() => startImport(state.preview)}
        />
      );
    case 'writing':
      return (
        <StackScrollView>
          <EmptyState illustration="workout" title={state.title} message="This carries on if you leave the screen.">
            <ProgressBar label={state.title} fraction={state.fraction} color="workoutAccent" />
          </EmptyState>
        </StackScrollView>
      );
    case 'finished':
      return (
        <StackScrollView>
          <EmptyState
            illustration="progress"
            title={`${formatCount(state.sessionCount, 'workout')} imported`}
            message={`Your history and charts now include ${formatCount(state.setCount, 'more set')}.`}
          >
            <Button label="See your progress" onPress={() => router.dismissTo('/progress')} />
            <Button label="Undo import" variant="outline" onPress={undoImport} />
          </EmptyState>
        </StackScrollView>
      );
  }
}
