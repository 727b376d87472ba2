import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import type { EffortType } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Stepper } from '@/components/stepper';
import { formatClockDuration } from '@/domain/training/measure-format';
import { MAX_REST_DURATION_SEC, MIN_REST_DURATION_SEC } from '@/domain/training/set-limits';
import { GymAccessRow } from '@/features/profile/profile-rows';
import { useProfile } from '@/hooks/use-profile';
import { ChoiceRow, type Choice } from './choice-row';
import { useUpdatePreferences } from './use-update-preferences';

const REST_STEP_SEC = 15;

const EFFORT_CHOICES: Choice<EffortType>[] = [
  { value: 'rpe', label: 'RPE', description: 'How hard the set felt, from 1 to 10' },
  { value: 'rir', label: 'RIR', description: 'How many reps you had left, from 0 to 10' },
];

export function TrainingPreferences() {
  const profile = useProfile();
  const updatePreferences = useUpdatePreferences();

  return (
    <Section title="Training">
      <ListCard>
        <GymAccessRow profile={profile} onChange={updatePreferences} />
        <ListRow
          title="Rest length"
          icon={Timer}
          area="workout"
          trailing={
            <Stepper
              label="rest length"
              value={profile.restDurationSec}
              min={MIN_REST_DURATION_SEC}
              max={MAX_REST_DURATION_SEC}
              step={REST_STEP_SEC}
              formatValue={formatClockDuration}
              onChange={(restDurationSec) => updatePreferences({ restDurationSec })}
            />
          }
        />
        <ChoiceRow
          title="Effort scale"
          explanation="For new sets. Saved sets keep their own."
          icon={Gauge}
          area="workout"
          choices={EFFORT_CHOICES}
          value={profile.effortType}
          onChange={(effortType) => updatePreferences({ effortType })}
        />
      </ListCard>
    </Section>
  );
}
