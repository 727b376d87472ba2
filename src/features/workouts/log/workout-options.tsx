import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useSheet } from '@/components/sheets/use-sheet';
import type { WorkoutSession } from '@/domain/records';
import { formatDuration } from '@/domain/training/measure-format';
import { EFFORT_LABELS } from '@/domain/training/set-fields';
import { RestDurationSheet } from '@/features/rest-timer/rest-duration-sheet';
import { useProfile } from '@/hooks/use-profile';
import { EffortScaleSheet } from './effort-scale-sheet';
import { WorkoutDetailsSheet } from './workout-details-sheet';

export function WorkoutOptions({ session, onDiscard }: { session: WorkoutSession; onDiscard: () => void }) {
  const { restDurationSec, effortType } = useProfile();
  const openSheet = useSheet();
  return (
    <ListCard>
      <ListRow
        icon={Timer}
        area="workout"
        title="Rest timer"
        subtitle={formatDuration(restDurationSec)}
        onPress={() => openSheet(() => <RestDurationSheet />)}
      />
      <ListRow
        icon={Gauge}
        area="workout"
        title="Effort scale"
        subtitle={EFFORT_LABELS[effortType]}
        onPress={() => openSheet(() => <EffortScaleSheet />)}
      />
      <ListRow
        icon={Pencil}
        area="workout"
        title="Rename workout"
        onPress={() => openSheet((close) => <WorkoutDetailsSheet session={session} onClose={close} />)}
      />
      <ListRow icon={Trash} title="Discard workout" isDestructive trailing={false} onPress={onDiscard} />
    </ListCard>
  );
}
