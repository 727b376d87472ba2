import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import type { RecipeIngredient } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { formatAmount } from '@/domain/ingredients/amount-format';
import { getMealName, listMealIngredients, type Meal } from '@/domain/meal-plan/meals';
import { capitaliseName } from '@/domain/names';
import { useProfile } from '@/hooks/use-profile';
import { MealSubstituteOptions } from './meal-substitute-options';

/** Asks which ingredient is missing, and then what to use instead. */
export function MealSubstituteSheet({ meal, onClose }: { meal: Meal; onClose: () => void }) {
  const [ingredient, setIngredient] = useState<RecipeIngredient | null>(null);
  return (
    <Sheet
      title={ingredient ? `Instead of ${ingredient.name}` : 'What is missing?'}
      subtitle={ingredient ? 'This meal only. Macros stay the recipe’s.' : getMealName(meal)}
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
  const { units } = useProfile();
  const usedIngredients = listMealIngredients(meal);

  function describeUse({ name }: RecipeIngredient): string {
    const usedIngredient = usedIngredients.find(({ originalName }) => originalName === name);
    if (!usedIngredient) return 'Left out';
    return usedIngredient.name === name ? formatAmount(usedIngredient, units) : `Swapped for ${usedIngredient.name}`;
  }

  return (
    <ListCard>
      {meal.recipeSnapshot?.ingredients.map((ingredient, index) => (
        <ListRow
          key={index}
          title={capitaliseName(ingredient.name)}
          subtitle={describeUse(ingredient)}
          onPress={() => onSelect(ingredient)}
        />
      ))}
    </ListCard>
  );
}
