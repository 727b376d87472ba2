import Salad from 'lucide-react-native/icons/salad';
import { useState } from 'react';
import type { DietTag } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ChipMultiSelect } from '@/components/chip-select';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { DIET_TAG_LABELS } from '@/domain/labels';
import { DIET_TAG_OPTIONS } from '@/features/profile/profile-options';
import { ServingsRow } from '@/features/profile/profile-rows';
import { useProfile } from '@/hooks/use-profile';
import { useUpdatePreferences } from './use-update-preferences';

export function MealPreferences() {
  const profile = useProfile();
  const openSheet = useSheet();
  const updatePreferences = useUpdatePreferences();

  return (
    <Section title="Meals">
      <ListCard>
        <ListRow
          title="Diet"
          subtitle={profile.dietTags.map((tag) => DIET_TAG_LABELS[tag]).join(', ') || 'No preference'}
          icon={Salad}
          onPress={() => openSheet((close) => <DietSheet onClose={close} />)}
        />
        <ServingsRow profile={profile} onChange={updatePreferences} />
      </ListCard>
    </Section>
  );
}

function DietSheet({ onClose }: { onClose: () => void }) {
  // Quick taps arrive before the stored tags are read back.
  const [dietTags, setDietTags] = useState(useProfile().dietTags);
  const updatePreferences = useUpdatePreferences();

  function changeTags(changedTags: DietTag[]): void {
    setDietTags(changedTags);
    updatePreferences({ dietTags: changedTags });
  }

  return (
    <Sheet
      title="Diet"
      subtitle="Recipes and suggestions start from these."
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ChipMultiSelect label="Diet" options={DIET_TAG_OPTIONS} value={dietTags} onChange={changeTags} />
    </Sheet>
  );
}
