import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import type { RecipeIngredient } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { Sheet } from '@/components/sheets/sheet';
import { mergeIngredientRows } from '@/domain/adapt/substitutes';
import { getMealName, type Meal } from '@/domain/meal-plan/meals';
import { normaliseName } from '@/domain/names';
import { scaleIngredients } from '@/domain/recipes/scaling';
import { calculateCoverage } from '@/domain/shopping/coverage';
import { CoveredIngredientRow } from '@/features/pantry/covered-ingredient-row';
import { useAvailableItems } from '@/features/pantry/use-available-items';
import { MealSubstituteOptions } from './meal-substitute-options';

/** Asks which ingredient is missing, and then what to use instead. */
export function MealSubstituteSheet({ meal, onClose }: { meal: Meal; onClose: () => void }) {
  const [ingredient, setIngredient] = useState<RecipeIngredient | null>(null);
  return (
    <Sheet
      title={ingredient ? `Instead of ${ingredient.name}` : 'What is missing?'}
      subtitle={ingredient ? 'This meal only. The macros do not change.' : getMealName(meal)}
    >
      {ingredient ? (
        <>
          <MealSubstituteOptions meal={meal} ingredient={ingredient} onSaved={onClose} />
          <Button
            label="All ingredients"
            icon={ChevronLeft}
            variant="plain"
            size="small"
            onPress={() => setIngredient(null)}
          />
        </>
      ) : (
        <IngredientList meal={meal} onSelect={setIngredient} />
      )}
    </Sheet>
  );
}

function IngredientList({ meal, onSelect }: { meal: Meal; onSelect: (ingredient: RecipeIngredient) => void }) {
  const pantryItems = useAvailableItems(meal.date) ?? [];
  if (!meal.recipeSnapshot) return null;

  const substitutions = new Map(Object.entries(meal.substitutions));
  const ingredients = mergeIngredientRows(meal.recipeSnapshot.ingredients).map((ingredient) => ({
    ...ingredient,
    unscaled: ingredient,
  }));
  const scaledIngredients = scaleIngredients({ ...meal.recipeSnapshot, ingredients }, meal.cookedServings);

  function describeSubstitution(name: string): string | undefined {
    const substitution = substitutions.get(normaliseName(name));
    if (substitution === null) return 'Left out';
    return substitution && `Swapped for ${substitution.name}`;
  }

  return (
    <ListCard>
      {calculateCoverage(scaledIngredients, pantryItems).map((ingredient, index) => (
        <CoveredIngredientRow
          key={index}
          ingredient={ingredient}
          subtitle={describeSubstitution(ingredient.name)}
          onPress={() => onSelect(ingredient.unscaled)}
        />
      ))}
    </ListCard>
  );
}
