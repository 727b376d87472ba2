import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import type { LocalDate } from '@/domain/dates';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/limits';
import { formatCount } from '@/domain/numbers';
import { scaleIngredients } from '@/domain/recipes/scaling';
import { calculateCoverage } from '@/domain/shopping/coverage';
import { CoveredIngredientRow } from '@/features/pantry/covered-ingredient-row';
import { useAvailableItems } from '@/features/pantry/use-available-items';

type Props = {
  recipe: Recipe;
  /** Decides the week whose checked shopping items count as "have". */
  date: LocalDate;
  servings: number;
  onServingsChange: (servings: number) => void;
};

export function RecipeIngredients({ recipe, date, servings, onServingsChange }: Props) {
  const availableItems = useAvailableItems(date);
  const ingredients = calculateCoverage(scaleIngredients(recipe, servings), availableItems ?? []);

  return (
    <View role="region" aria-label="Ingredients" style={styles.section}>
      <View style={styles.header}>
        <View>
          <Text role="heading" variant="headingSmall">
            Ingredients
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            For {formatCount(servings, 'serving')}
          </Text>
        </View>
        <Stepper label="servings" value={servings} min={MIN_SERVINGS} max={MAX_SERVINGS} onChange={onServingsChange} />
      </View>
      <ListCard>
        {ingredients.length === 0 && <ListRow title="No ingredients yet" subtitle="Edit the recipe to add some." />}
        {ingredients.map((ingredient, index) => (
          <CoveredIngredientRow key={index} ingredient={ingredient} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
});
