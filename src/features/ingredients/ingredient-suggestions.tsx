import type { Ingredient } from '@/api/generated/schema';
import { Chip } from '@/components/chip';
import { ChipScrollView } from '@/components/chip-scroll-view';
import { suggestIngredients } from '@/domain/ingredients/ingredient-table';
import { capitaliseName, normaliseName } from '@/domain/names';
import { useIngredientTable } from './use-ingredient-table';

const SUGGESTION_COUNT = 6;

type Props = { typedText: string; onSelect: (ingredient: Ingredient) => void };

export function IngredientSuggestions({ typedText, onSelect }: Props) {
  const table = useIngredientTable();
  const suggestions = suggestIngredients(table, typedText, SUGGESTION_COUNT);
  const isComplete = suggestions.some(({ name }) => normaliseName(name) === normaliseName(typedText));
  if (suggestions.length === 0 || isComplete) return null;

  return (
    <ChipScrollView>
      {suggestions.map((ingredient) => (
        <Chip key={ingredient.name} label={capitaliseName(ingredient.name)} onPress={() => onSelect(ingredient)} />
      ))}
    </ChipScrollView>
  );
}
