import type { ComponentProps } from 'react';
import type { MealSlot } from '@/api/generated/schema';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { MEAL_SLOT_LABELS } from '@/domain/labels';

type Props = Pick<ComponentProps<typeof Text>, 'variant' | 'align' | 'style'> & { slot: MealSlot };

/** Names a column of the plan in one line. */
export function SlotHeading({ slot, ...props }: Props) {
  return (
    <Text
      {...props}
      weight="bold"
      color="mealAccent"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
    >
      {MEAL_SLOT_LABELS[slot]}
    </Text>
  );
}
