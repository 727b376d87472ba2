import { StyleSheet, View } from 'react-native';
import { LabelledField } from '@/components/form/labelled-field';
import { Stepper } from '@/components/stepper';
import { nameSchema } from '@/domain/input-schemas';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/limits';
import { prepMinutesSchema } from '@/domain/recipes/recipe-draft';
import type { RecipeForm } from './use-recipe-form';

export function BasicFields({ form }: { form: RecipeForm }) {
  return (
    <View style={styles.fields}>
      <form.AppField name="name" validators={{ onDynamic: nameSchema }}>
        {(field) => <field.TextField label="Recipe name" placeholder="What do you call it?" enterKeyHint="next" />}
      </form.AppField>
      <View style={styles.row}>
        <form.AppField name="prepMinutes" validators={{ onDynamic: prepMinutesSchema }}>
          {(field) => (
            <field.TextField
              label="Prep minutes"
              inputMode="numeric"
              enterKeyHint="next"
              selectTextOnFocus
              style={styles.minutes}
            />
          )}
        </form.AppField>
        <form.AppField name="servings">
          {(field) => (
            <LabelledField label="Servings" style={styles.servings}>
              <Stepper
                label="servings"
                value={field.state.value}
                min={MIN_SERVINGS}
                max={MAX_SERVINGS}
                onChange={field.handleChange}
              />
            </LabelledField>
          )}
        </form.AppField>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16 },
  row: { flexDirection: 'row', gap: 24 },
  minutes: { flex: 1 },
  // Centres the stepper on the taller text field beside it.
  servings: { gap: 8 },
});
