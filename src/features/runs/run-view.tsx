import { getUnixTime } from 'date-fns/getUnixTime';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button } from '@/components/button';
import { navigateBack } from '@/components/screens/navigate-back';
import { StackScreen } from '@/components/screens/stack-screen';
import { formatDayRef } from '@/domain/programs/program-format';
import { getClockStatus, getRunProgress } from '@/domain/runs/run-clock';
import { useSecondClock } from '@/hooks/use-clock';
import { RunGuide } from './run-guide';
import { RunPreview } from './run-preview';
import { RunResultForm } from './run-result-form';
import type { GuidedRun } from './use-guided-run';
import { useRunActions } from './use-run-actions';

export function RunView({ run }: { run: GuidedRun }) {
  const { session, intervals, clock } = run;
  const { pauseRun, resumeRun, discardRun } = useRunActions(run);
  const [isFinishingEarly, setIsFinishingEarly] = useState(false);
  const nowSec = useSecondClock(getUnixTime);
  const progress = getRunProgress(intervals, clock, nowSec);
  const isStarted = isFinishingEarly || getClockStatus(clock) !== 'ready';
  const isFinished = isFinishingEarly || progress.remainingSec === 0;

  async function finishEarly(): Promise<void> {
    if (await pauseRun()) setIsFinishingEarly(true);
  }

  async function continueRun(): Promise<void> {
    if (await resumeRun()) setIsFinishingEarly(false);
  }

  async function handleDiscard(): Promise<void> {
    if (await discardRun()) navigateBack();
  }

  const headerAction = isStarted
    ? { label: 'Finish', onPress: finishEarly }
    : { label: 'Cancel', onPress: handleDiscard };

  return (
    <StackScreen
      title={session.name}
      subtitle={session.programDayRef && formatDayRef(session.programDayRef)}
      backIcon={ChevronDown}
      headerAction={!isFinished && <Button {...headerAction} variant="outline" size="small" />}
    >
      {!isStarted && <RunPreview run={run} />}
      {isStarted && !isFinished && <RunGuide run={run} progress={progress} />}
      {isStarted && isFinished && (
        <RunResultForm run={run} progress={progress} onContinue={continueRun} onDiscard={handleDiscard} />
      )}
    </StackScreen>
  );
}
