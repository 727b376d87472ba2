import { ListCard } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { listMealIngredients, type Meal } from '@/domain/meal-plan/meals';
import { formatCount } from '@/domain/numbers';
import { calculateCoverage } from '@/domain/shopping/coverage';
import { CoveredIngredientRow } from '@/features/pantry/covered-ingredient-row';
import { useAvailableItems } from '@/features/pantry/use-available-items';

export function CookingIngredients({ meal }: { meal: Meal }) {
  const availableItems = useAvailableItems(meal.date);
  const ingredients = calculateCoverage(listMealIngredients(meal), availableItems ?? []);
  const omittedNames = Object.keys(meal.substitutions).filter((name) => meal.substitutions[name] === null);

  return (
    <Section
      title="Ingredients"
      trailing={
        <Text variant="bodySmall" color="textSecondary">
          For {formatCount(meal.cookedServings, 'serving')}
        </Text>
      }
    >
      {ingredients.length > 0 && (
        <ListCard>
          {ingredients.map((ingredient, index) => (
            <CoveredIngredientRow
              key={index}
              ingredient={ingredient}
              subtitle={
                ingredient.name === ingredient.originalName ? undefined : `Instead of ${ingredient.originalName}`
              }
            />
          ))}
        </ListCard>
      )}
      {omittedNames.length > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          Left out: {omittedNames.join(', ')}
        </Text>
      )}
    </Section>
  );
}
