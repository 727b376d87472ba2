import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useSheet } from '@/components/sheets/use-sheet';
import { formatDuration } from '@/domain/training/measure-format';
import { EFFORT_LABELS } from '@/domain/training/set-fields';
import { GymAccessRow } from '@/features/profile/profile-rows';
import { RestDurationSheet } from '@/features/rest-timer/rest-duration-sheet';
import { EffortScaleSheet } from '@/features/workouts/log/effort-scale-sheet';
import { useProfile } from '@/hooks/use-profile';
import { useUpdatePreferences } from './use-update-preferences';

export function TrainingPreferences() {
  const profile = useProfile();
  const openSheet = useSheet();
  const updatePreferences = useUpdatePreferences();

  return (
    <Section title="Training">
      <ListCard>
        <GymAccessRow profile={profile} onChange={updatePreferences} />
        <ListRow
          title="Rest timer"
          subtitle={`${formatDuration(profile.restDurationSec)} between sets`}
          icon={Timer}
          area="workout"
          onPress={() => openSheet(() => <RestDurationSheet />)}
        />
        <ListRow
          title="Effort scale"
          subtitle={EFFORT_LABELS[profile.effortType]}
          icon={Gauge}
          area="workout"
          onPress={() => openSheet(() => <EffortScaleSheet />)}
        />
      </ListCard>
    </Section>
  );
}
