import { useState } from 'react';
import type { DietTag } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ChipMultiSelect } from '@/components/chip-select';
import { Sheet } from '@/components/sheets/sheet';
import { DIET_TAG_OPTIONS } from '@/features/profile/profile-options';

type DietChipsProps = { initialTags: DietTag[]; onChange: (dietTags: DietTag[]) => void };

export function DietFilterSheet({ initialTags, onChange, onClose }: DietChipsProps & { onClose: () => void }) {
  return (
    <Sheet
      title="Diet"
      subtitle="Recipes have to suit every diet you choose."
      footer={<Button label="Show recipes" onPress={onClose} />}
    >
      <DietChips initialTags={initialTags} onChange={onChange} />
    </Sheet>
  );
}

/** Holds the selection, so that a tap does not render the whole sheet again. */
function DietChips({ initialTags, onChange }: DietChipsProps) {
  const [dietTags, setDietTags] = useState(initialTags);

  function changeTags(changedTags: DietTag[]): void {
    setDietTags(changedTags);
    onChange(changedTags);
  }

  return <ChipMultiSelect label="Diet" options={DIET_TAG_OPTIONS} value={dietTags} onChange={changeTags} />;
}
