import { useStore } from '@tanstack/react-form';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { optionalQuantitySchema } from '@/domain/input-schemas';
import { formatInputNumber } from '@/domain/numbers';
import { listItems } from '@/domain/recipes/draft-rows';
import { MACRO_NAMES, type MacroName } from '@/domain/recipes/macro-format';
import { calculateServingMacros, describeCountedIngredients } from '@/domain/recipes/nutrients';
import { useIngredientTable } from '@/features/ingredients/use-ingredient-table';
import type { RecipeForm } from './use-recipe-form';

const MACRO_LABELS: Record<MacroName, string> = {
  kcal: 'Energy (kcal)',
  protein: 'Protein (g)',
  carbs: 'Carbs (g)',
  fat: 'Fat (g)',
};

const typedMacroSchema = optionalQuantitySchema.nullable();

export function MacrosSection({ form }: { form: RecipeForm }) {
  const table = useIngredientTable();
  const ingredients = listItems(useStore(form.store, (state) => state.values.ingredientRows));
  const servings = useStore(form.store, (state) => state.values.servings);
  const hasTypedMacros = useStore(form.store, (state) => Object.values(state.values.typedMacros).some(Boolean));
  const calculatedMacros = calculateServingMacros(table, { ingredients, servings });
  const hasCalculation = calculatedMacros.kcal > 0;

  function clearTypedMacros(): void {
    for (const name of MACRO_NAMES) form.setFieldValue(`typedMacros.${name}`, null);
  }

  return (
    <Section title="Per serving" icon={ChartPie}>
      <Text variant="bodySmall" color="textSecondary" aria-live="polite">
        {describeCountedIngredients(table, ingredients)}
      </Text>
      <View style={styles.grid}>
        {MACRO_NAMES.map((name) => {
          const calculatedText = formatInputNumber(calculatedMacros[name]);
          return (
            <form.AppField key={name} name={`typedMacros.${name}`} validators={{ onDynamic: typedMacroSchema }}>
              {(field) => (
                <field.TextField
                  label={MACRO_LABELS[name]}
                  fallbackText={hasCalculation ? calculatedText : ''}
                  placeholder={calculatedText}
                  hint={field.state.value && hasCalculation ? `Ingredients give ${calculatedText}` : undefined}
                  inputMode="decimal"
                  enterKeyHint="next"
                  selectTextOnFocus
                  style={styles.cell}
                />
              )}
            </form.AppField>
          );
        })}
      </View>
      {hasTypedMacros && hasCalculation && (
        <Button
          label="Fill in from ingredients"
          icon={Calculator}
          variant="outline"
          size="small"
          onPress={clearTypedMacros}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
