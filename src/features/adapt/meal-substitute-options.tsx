import CircleMinus from 'lucide-react-native/icons/circle-minus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { RecipeIngredient, Substitution } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useSheet } from '@/components/sheets/use-sheet';
import { deleteSubstitution, saveSubstitution } from '@/database/repositories/plan-entries';
import { buildSubstitution, suggestSubstitutes } from '@/domain/adapt/substitutes';
import type { Meal } from '@/domain/meal-plan/meals';
import { capitaliseName, normaliseName } from '@/domain/names';
import { calculateCoverage } from '@/domain/shopping/coverage';
import { IngredientSheet, type IngredientFields } from '@/features/ingredients/ingredient-sheet';
import { useIngredientTable } from '@/features/ingredients/use-ingredient-table';
import { CoveredIngredientRow } from '@/features/pantry/covered-ingredient-row';
import { useAvailableItems } from '@/features/pantry/use-available-items';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';

type Props = { meal: Meal; ingredient: RecipeIngredient; onSaved: () => void };

export function MealSubstituteOptions({ meal, ingredient, onSaved }: Props) {
  const write = useWrite();
  const openSheet = useSheet();
  const table = useIngredientTable();
  const pantryItems = useAvailableItems(meal.date) ?? [];
  const { dietTags } = useProfile();

  const isSubstituted = Object.keys(meal.substitutions).includes(normaliseName(ingredient.name));
  // A substitution is stored for the recipe's own servings, but shown and typed for those being cooked.
  const scale = meal.cookedServings / (meal.recipeSnapshot?.servings ?? 1);
  const suggestions = suggestSubstitutes(ingredient, { table, pantryItems, dietTags }).map((substitution) => ({
    ...substitution,
    qty: substitution.qty * scale,
    substitution,
  }));

  function writeSubstitution(substitution: Substitution | null): Promise<boolean> {
    const summary = substitution ? `${substitution.name} instead of ${ingredient.name}` : `${ingredient.name} left out`;
    const undoMessage = capitaliseName(summary);
    return write((writer) => saveSubstitution(writer, meal.id, ingredient.name, substitution), { undoMessage });
  }

  async function selectSubstitution(substitution: Substitution | null): Promise<void> {
    if (await writeSubstitution(substitution)) onSaved();
  }

  async function enterSubstitution(): Promise<void> {
    let isSaved = false;

    async function saveFields({ name, aisle, qty, unit }: IngredientFields): Promise<boolean> {
      const substitution =
        qty && unit ? { name, aisle, qty: qty / scale, unit } : buildSubstitution(table, ingredient, name);
      isSaved = await writeSubstitution(substitution);
      return isSaved;
    }

    await openSheet((close) => (
      <IngredientSheet
        title="Your own substitute"
        subtitle="Without a quantity, it follows the recipe."
        onSave={saveFields}
        onClose={close}
      />
    ));
    if (isSaved) onSaved();
  }

  async function revertSubstitution(): Promise<void> {
    const undoMessage = `Back to ${ingredient.name}`;
    if (await write((writer) => deleteSubstitution(writer, meal.id, ingredient.name), { undoMessage })) onSaved();
  }

  return (
    <>
      {suggestions.length > 0 && (
        <ListCard>
          {calculateCoverage(suggestions, pantryItems).map((suggestion) => (
            <CoveredIngredientRow
              key={suggestion.name}
              ingredient={suggestion}
              onPress={() => void selectSubstitution(suggestion.substitution)}
            />
          ))}
        </ListCard>
      )}
      <ListCard>
        <ListRow icon={PencilLine} title="Type your own" onPress={enterSubstitution} />
        <ListRow icon={CircleMinus} title="Leave it out" onPress={() => selectSubstitution(null)} />
        {isSubstituted && <ListRow icon={Undo2} title={`Go back to ${ingredient.name}`} onPress={revertSubstitution} />}
      </ListCard>
    </>
  );
}
