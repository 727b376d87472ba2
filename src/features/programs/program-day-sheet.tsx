import type { ReactNode } from 'react';
import type { Prescription, ProgramDay } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { formatDayRef, formatVersionSummary } from '@/domain/programs/program-format';
import type { WorkoutVersion } from '@/domain/programs/workout-versions';
import { findExercise } from '@/domain/training/exercise-library';
import { formatPrescription } from '@/domain/training/measure-format';
import { useProfile } from '@/hooks/use-profile';
import { RunPlan } from './run-plan';

type Props = { programDay: ProgramDay; version: WorkoutVersion; footer?: ReactNode };

export function ProgramDaySheet({ programDay, version, footer }: Props) {
  const { name, kind } = programDay;
  const subtitle = `${formatDayRef(programDay)} · ${formatVersionSummary(kind, version)}`;
  const Plan = kind === 'run' ? RunPlan : StrengthPlan;
  return (
    <Sheet title={name} subtitle={subtitle} footer={footer}>
      <Plan prescriptions={version.exercises} />
    </Sheet>
  );
}

function StrengthPlan({ prescriptions }: { prescriptions: Prescription[] }) {
  const { units } = useProfile();
  return (
    <ListCard>
      {prescriptions.map((prescription, index) => (
        <ListRow
          key={index}
          title={prescription.exercise}
          subtitle={findExercise(prescription.exercise)?.cue}
          trailing={<Badge label={formatPrescription(prescription, units)} tone="workout" />}
        />
      ))}
    </ListCard>
  );
}
