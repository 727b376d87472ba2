import type { Prescription } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { buildIntervals, isRunPrescription } from '@/domain/runs/intervals';
import { formatDuration, formatPrescription } from '@/domain/training/measure-format';
import { useProfile } from '@/hooks/use-profile';
import { IntervalTimeline } from './interval-timeline';

export function RunPlan({ prescriptions }: { prescriptions: Prescription[] }) {
  return (
    <>
      <IntervalTimeline intervals={buildIntervals(prescriptions)} />
      <ListCard>
        {prescriptions.map((prescription, index) => (
          <RunPlanRow key={index} prescription={prescription} />
        ))}
      </ListCard>
    </>
  );
}

function RunPlanRow({ prescription }: { prescription: Prescription }) {
  const { exercise, sets, durationSec, recoverySec } = prescription;
  const { units } = useProfile();
  const label = sets === 1 && durationSec ? formatDuration(durationSec) : formatPrescription(prescription, units);
  return (
    <ListRow
      title={exercise}
      subtitle={recoverySec ? `Walk ${formatDuration(recoverySec)} between runs` : undefined}
      trailing={<Badge label={label} tone={isRunPrescription(prescription) ? 'workout' : 'meal'} />}
    />
  );
}
