import type { ReactNode } from 'react';
import type { Prescription, ProgramDay } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { formatDayRef, formatVersionSummary } from '@/domain/programs/program-format';
import type { WorkoutVersion } from '@/domain/programs/workout-versions';
import { buildIntervals } from '@/domain/runs/intervals';
import { formatDuration, formatPrescription } from '@/domain/training/measure-format';
import { useProfile } from '@/hooks/use-profile';
import { IntervalTimeline } from './interval-timeline';

type Props = { programDay: ProgramDay; version: WorkoutVersion; footer?: ReactNode };

function getInstruction({ recoverySec }: Prescription): string | undefined {
  return recoverySec === null ? undefined : `Walk for ${formatDuration(recoverySec)} between runs`;
}

export function ProgramDaySheet({ programDay, version, footer }: Props) {
  const { name, kind } = programDay;
  const { units } = useProfile();
  return (
    <Sheet
      title={name}
      subtitle={`${formatDayRef(programDay)} · ${formatVersionSummary(kind, version)}`}
      footer={footer}
    >
      {kind === 'run' && <IntervalTimeline intervals={buildIntervals(version.exercises)} />}
      <ListCard>
        {version.exercises.map((prescription, index) => (
          <ListRow
            key={index}
            title={prescription.exercise}
            subtitle={getInstruction(prescription)}
            trailing={<Badge label={formatPrescription(prescription, units)} tone="workout" />}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
