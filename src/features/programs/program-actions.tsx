import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button } from '@/components/button';
import { countCompletedDays } from '@/domain/programs/enrollments';
import type { NextSession } from '@/domain/programs/next-session';
import { useEnrollmentActions } from './use-enrollment-actions';
import type { ProgramListing } from './use-programs';
import { useSessionActions } from './use-session-actions';

type Props = ProgramListing & { nextSession: NextSession | undefined };

/** The next step for a program in each state of its enrollment. */
export function ProgramActions({ latestProgram, enrollment, nextSession }: Props) {
  const { openEnrolSheet, changeStatus } = useEnrollmentActions();
  const { startSession } = useSessionActions();
  const handleEnrol = () => openEnrolSheet(latestProgram);

  if (nextSession) {
    const label = `${nextSession.status === 'in_progress' ? 'Resume' : 'Start'} ${nextSession.programDay.name}`;
    return <Button label={label} icon={Play} variant="workout" onPress={() => startSession(nextSession)} />;
  }
  if (!enrollment || (enrollment.status === 'left' && countCompletedDays(enrollment) === 0)) {
    return <Button label="Enrol" variant="workout" onPress={handleEnrol} />;
  }
  if (enrollment.status === 'completed') {
    return <Button label="Start again" icon={RotateCcw} variant="workout" onPress={handleEnrol} />;
  }
  return (
    <>
      <Button label="Resume program" icon={Play} variant="workout" onPress={() => changeStatus(enrollment, 'active')} />
      {enrollment.status === 'left' && (
        <Button label="Start again" icon={RotateCcw} variant="outline" onPress={handleEnrol} />
      )}
    </>
  );
}
