import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { capitaliseName } from '@/domain/names';
import { formatRowName, type SetRow } from '@/domain/training/set-rows';

export type SetOption = 'warmup' | 'delete';

type Props = { row: SetRow; exerciseName: string; onChoose: (option: SetOption) => void };

export function SetOptionsSheet({ row, exerciseName, onChoose }: Props) {
  const { isWarmup } = row.values;
  return (
    <Sheet title={capitaliseName(formatRowName(row))} subtitle={exerciseName}>
      <ListCard>
        <ListRow
          icon={isWarmup ? Dumbbell : Sunrise}
          area="workout"
          title={isWarmup ? 'Make it a working set' : 'Mark as a warm-up'}
          subtitle="Warm-ups do not count towards bests or volume"
          trailing={false}
          onPress={() => onChoose('warmup')}
        />
        <ListRow icon={Trash} title="Delete set" isDestructive trailing={false} onPress={() => onChoose('delete')} />
      </ListCard>
    </Sheet>
  );
}
