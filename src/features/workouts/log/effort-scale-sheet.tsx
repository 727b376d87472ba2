import { effortTypeValues } from '@/api/generated/schema';
import { ChipSelect } from '@/components/chip-select';
import { buildOptions } from '@/components/options';
import { Sheet } from '@/components/sheets/sheet';
import { Text } from '@/components/text';
import { updateProfile } from '@/database/repositories/profiles';
import { EFFORT_DESCRIPTIONS, EFFORT_LABELS } from '@/domain/training/set-fields';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';

export function EffortScaleSheet() {
  const profile = useProfile();
  const write = useWrite();
  return (
    <Sheet
      title="Effort scale"
      subtitle="Always optional. An exercise that you have already rated today keeps its scale."
    >
      <ChipSelect
        label="Effort scale"
        options={buildOptions(effortTypeValues, EFFORT_LABELS)}
        value={profile.effortType}
        onChange={(effortType) => write((writer) => updateProfile(writer, { effortType }))}
        isSingleRow
      />
      {effortTypeValues.map((effortType) => (
        <Text key={effortType}>
          <Text weight="bold">{EFFORT_LABELS[effortType]}:</Text> {EFFORT_DESCRIPTIONS[effortType]}
        </Text>
      ))}
    </Sheet>
  );
}
