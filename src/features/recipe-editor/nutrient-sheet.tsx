import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import type { NutrientMatch, RecipeIngredient } from '@/api/generated/schema';
import { NoticeCard } from '@/components/notice-card';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { convertQuantity } from '@/domain/ingredients/units';
import { capitaliseName } from '@/domain/names';
import { formatNumber } from '@/domain/numbers';
import { findNutrientMatch, matchIngredient, type NutrientSource } from '@/domain/recipes/nutrients';
import { useIngredientTable } from '@/features/ingredients/use-ingredient-table';
import { FoodResults } from './food-results';
import { WeightSheet } from './weight-sheet';

type Props = { ingredient: RecipeIngredient; onMatch: (ingredient: RecipeIngredient) => void };

/** Chooses the food that `ingredient` counts as, and asks for grams where its unit gives no weight. */
export function NutrientSheet({ ingredient, onMatch }: Props) {
  const table = useIngredientTable();
  const openSheet = useSheet();
  const [query, setQuery] = useState(ingredient.name);
  const match = findNutrientMatch(table, ingredient);
  const isMassUnit = convertQuantity(ingredient, 'g') !== null;

  async function askForWeight(food: NutrientSource | NutrientMatch, initialGrams: number | null): Promise<void> {
    const grams = await openSheet<number>((close) => (
      <WeightSheet ingredient={ingredient} foodName={food.name} initialGrams={initialGrams} onClose={close} />
    ));
    if (grams !== undefined) onMatch(matchIngredient(ingredient, food, grams));
  }

  function selectFood(food: NutrientSource): void {
    const gramsPerUnit = food.gramsPerUnit[ingredient.unit];
    if (gramsPerUnit && ingredient.qty > 0) onMatch(matchIngredient(ingredient, food, gramsPerUnit));
    else void askForWeight(food, match?.gramsPerUnit ?? null);
  }

  return (
    <Sheet
      title="Look up nutrients"
      subtitle="Values are per 100 g."
      isTall
      header={<SearchField label="Search foods" value={query} onChange={setQuery} />}
    >
      {match && (
        <NoticeCard
          icon={Weight}
          title={`Counted as ${formatNumber(match.gramsPerUnit * ingredient.qty)} g`}
          message={capitaliseName(match.name)}
          action={
            isMassUnit
              ? undefined
              : { label: 'Change weight', onPress: () => void askForWeight(match, match.gramsPerUnit) }
          }
        />
      )}
      <FoodResults query={query.trim()} table={table} onSelect={selectFood} />
    </Sheet>
  );
}
