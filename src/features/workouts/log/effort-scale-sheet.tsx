import { effortTypeValues } from '@/api/generated/schema';
import { RadioList } from '@/components/radio-list';
import { Sheet } from '@/components/sheets/sheet';
import { updateProfile } from '@/database/repositories/profiles';
import { EFFORT_DESCRIPTIONS, EFFORT_LABELS } from '@/domain/training/set-fields';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';

const EFFORT_CHOICES = effortTypeValues.map((value) => ({
  value,
  label: EFFORT_LABELS[value],
  description: EFFORT_DESCRIPTIONS[value],
}));

export function EffortScaleSheet() {
  const profile = useProfile();
  const write = useWrite();
  return (
    <Sheet
      title="Effort scale"
      subtitle="Always optional. An exercise that you have already rated today keeps its scale."
    >
      <RadioList
        label="Effort scale"
        choices={EFFORT_CHOICES}
        value={profile.effortType}
        onChange={(effortType) => write((writer) => updateProfile(writer, { effortType }))}
      />
    </Sheet>
  );
}
