import { useStore } from '@tanstack/react-form';
import * as z from 'zod/v3';
import type { RecipeIngredient } from '@/api/generated/schema';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { FormSheet } from '@/components/sheets/form-sheet';
import { formatUnit } from '@/domain/ingredients/amount-format';
import { optionalQuantitySchema } from '@/domain/input-schemas';
import { capitaliseName } from '@/domain/names';
import { formatInputNumber } from '@/domain/numbers';

const formSchema = z.object({ grams: optionalQuantitySchema.pipe(z.number({ message: 'Enter the weight in grams' })) });

type Props = {
  ingredient: RecipeIngredient;
  foodName: string;
  initialGrams: number | null;
  onClose: (grams?: number) => void;
};

/** Asks for the weight of one of the ingredient's unit, or of all of it if it has no amount. */
export function WeightSheet({ ingredient, foodName, initialGrams, onClose }: Props) {
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { grams: formatInputNumber(initialGrams) },
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => onClose(formSchema.parse(value).grams),
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <form.AppForm>
      <FormSheet
        title="What does it weigh?"
        subtitle={capitaliseName(foodName)}
        hasUnsavedChanges={hasUnsavedChanges}
        onClose={onClose}
        footer={<form.SubmitButton label="Count it" />}
      >
        <form.AppField name="grams">
          {(field) => (
            <field.TextField
              label={ingredient.qty === 0 ? 'Grams in this recipe' : `Grams in one ${formatUnit(ingredient.unit)}`}
              hint="A rough guess is fine."
              autoFocus
              selectTextOnFocus
              inputMode="decimal"
              enterKeyHint="go"
            />
          )}
        </form.AppField>
      </FormSheet>
    </form.AppForm>
  );
}
