import { useStore } from '@tanstack/react-form';
import Tags from 'lucide-react-native/icons/tags';
import { StyleSheet, View } from 'react-native';
import { cuisineValues, mealSlotValues } from '@/api/generated/schema';
import { ChipMultiSelect } from '@/components/chip-select';
import { LabelledField } from '@/components/form/labelled-field';
import { Select } from '@/components/form/select';
import { buildOptions } from '@/components/options';
import { Section } from '@/components/section';
import { CUISINE_LABELS, MEAL_SLOT_LABELS } from '@/domain/labels';
import { describeDietConflict } from '@/domain/recipes/recipe-draft';
import { useIngredientTable } from '@/features/ingredients/use-ingredient-table';
import { DIET_TAG_OPTIONS } from '@/features/profile/profile-options';
import type { RecipeForm } from './use-recipe-form';

const CUISINE_OPTIONS = buildOptions(cuisineValues, CUISINE_LABELS);
const MEAL_SLOT_OPTIONS = buildOptions(mealSlotValues, MEAL_SLOT_LABELS);

export function TagsSection({ form }: { form: RecipeForm }) {
  const table = useIngredientTable();
  const dietConflict = useStore(form.store, (state) => describeDietConflict(table, state.values));

  return (
    <Section title="Tags" icon={Tags}>
      <View style={styles.fields}>
        <form.AppField name="cuisine">
          {({ state, handleChange }) => (
            <LabelledField label="Cuisine">
              <Select label="Cuisine" options={CUISINE_OPTIONS} value={state.value} onChange={handleChange} />
            </LabelledField>
          )}
        </form.AppField>
        <form.AppField name="mealSlots">
          {({ state, handleChange }) => (
            <LabelledField label="Good for">
              <ChipMultiSelect
                label="Good for"
                options={MEAL_SLOT_OPTIONS}
                value={state.value}
                onChange={handleChange}
              />
            </LabelledField>
          )}
        </form.AppField>
        <form.AppField name="dietTags">
          {({ state, handleChange }) => (
            <LabelledField label="Diet" hint={dietConflict}>
              <ChipMultiSelect label="Diet" options={DIET_TAG_OPTIONS} value={state.value} onChange={handleChange} />
            </LabelledField>
          )}
        </form.AppField>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16 },
});
