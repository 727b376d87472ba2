import { useState } from 'react';
import type { DietTag } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ChipMultiSelect } from '@/components/chip-select';
import { Sheet } from '@/components/sheets/sheet';
import { DIET_TAG_OPTIONS } from '@/features/profile/profile-options';

type Props = { initialTags: DietTag[]; onChange: (dietTags: DietTag[]) => void; onClose: () => void };

export function DietFilterSheet({ initialTags, onChange, onClose }: Props) {
  const [dietTags, setDietTags] = useState(initialTags);

  function changeTags(changedTags: DietTag[]): void {
    setDietTags(changedTags);
    onChange(changedTags);
  }

  return (
    <Sheet
      title="Diet"
      subtitle="Recipes have to suit every diet you choose."
      footer={<Button label="Show recipes" onPress={onClose} />}
    >
      <ChipMultiSelect label="Diet" options={DIET_TAG_OPTIONS} value={dietTags} onChange={changeTags} />
    </Sheet>
  );
}
