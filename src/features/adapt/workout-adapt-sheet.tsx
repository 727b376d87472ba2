import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Feather from 'lucide-react-native/icons/feather';
import House from 'lucide-react-native/icons/house';
import Timer from 'lucide-react-native/icons/timer';
import type { WorkoutKind } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { selectAdaptation } from '@/database/repositories/active-programs';
import { moveSession } from '@/database/repositories/schedule-overrides';
import type { LocalDate } from '@/domain/dates';
import { capitaliseName } from '@/domain/names';
import { listAdaptOptions, type AdaptOption } from '@/domain/programs/adapt-options';
import type { NextSession } from '@/domain/programs/next-session';
import { formatDueDate } from '@/domain/programs/program-format';
import { getDueDateAfterSkip } from '@/domain/programs/schedule';
import { hasShortVersion, type Adaptation } from '@/domain/programs/workout-versions';
import { useSessionActions } from '@/features/programs/use-session-actions';
import { WORKOUT_ICONS } from '@/features/workouts/workout-icons';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { WorkoutDayPicker } from './workout-day-picker';

type Props = { nextSession: NextSession; onStart: () => void; onClose: () => void };

function getVersionIcon(kind: WorkoutKind, { isShort, isNoEquipment }: Adaptation): LucideIcon {
  if (isShort) return isNoEquipment ? Feather : Timer;
  return isNoEquipment ? House : WORKOUT_ICONS[kind];
}

export function WorkoutAdaptSheet({ nextSession, onStart, onClose }: Props) {
  const { enrollment, schedule, programDay, version, dueDate } = nextSession;
  const profile = useProfile();
  const today = useToday();
  const write = useWrite();
  const { markSkipped } = useSessionActions();

  async function handleSelect(option: AdaptOption): Promise<void> {
    const undoMessage = `${programDay.name}: ${option.title.toLowerCase()}`;
    if (await write((writer) => selectAdaptation(writer, nextSession, option.version), { undoMessage })) onClose();
  }

  async function handleMove(targetDate: LocalDate): Promise<void> {
    const undoMessage = `${programDay.name} moved to ${formatDueDate(targetDate, today)}`;
    if (await write((writer) => moveSession(writer, enrollment, { today, targetDate }), { undoMessage })) onClose();
  }

  async function handleSkip(): Promise<void> {
    if (await markSkipped(nextSession)) onClose();
  }

  return (
    <Sheet
      title="Change of plan?"
      subtitle={`${capitaliseName(formatDueDate(dueDate, today))}: ${programDay.name}, about ${version.durationMinutes} min`}
    >
      <ListCard>
        {listAdaptOptions(programDay, version, profile).map((option) => (
          <ListRow
            key={option.title}
            icon={getVersionIcon(programDay.kind, option.version)}
            area="workout"
            title={option.title}
            subtitle={option.change}
            trailing={<Badge label={`${option.version.durationMinutes} min`} tone="workout" />}
            onPress={() => handleSelect(option)}
          />
        ))}
        {!hasShortVersion(programDay) && (
          <ListRow
            icon={Timer}
            area="workout"
            title="Do as much as suits you"
            subtitle="Start now and finish early. It still counts."
            onPress={onStart}
          />
        )}
      </ListCard>
      <WorkoutDayPicker nextSession={nextSession} onSelect={handleMove} />
      <ListCard>
        <ListRow
          icon={Coffee}
          area="workout"
          title={`Leave it until ${formatDueDate(getDueDateAfterSkip(schedule, today), today)}`}
          subtitle="You keep your place"
          onPress={handleSkip}
        />
      </ListCard>
    </Sheet>
  );
}
