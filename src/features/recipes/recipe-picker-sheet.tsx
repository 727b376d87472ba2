import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDeepEqual, sortBy } from 'remeda';
import type { MealSlot, Recipe } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { OfflineNotice } from '@/components/offline-notice';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheets/sheet';
import { EMPTY_FILTERS, suitsSlot } from '@/domain/recipes/filters';
import { useDeferredItems } from '@/hooks/use-deferred-items';
import { RecipeFilterBar } from './recipe-filter-bar';
import { RecipeRow, RecipeRowsSkeleton } from './recipe-row';
import { useFavouriteIds } from './use-favourite-ids';
import { useRecipeSearch } from './use-recipe-search';
import { useRecipes } from './use-recipes';

// A sheet's scroll view is not virtualised, so rows are rendered a page at a time.
const PAGE_SIZE = 12;
const INITIAL_ROW_COUNT = 6;

/** A recipe, or a free-text meal: a null `recipe`, named by `note`. */
export type PickedMeal = { recipe: Recipe | null; note: string };

type Props = { title: string; subtitle?: string; slot: MealSlot; onPick: (pickedMeal: PickedMeal) => void };

/** Until the member searches, recipes that suit `slot` come first, and among them the favourites. */
export function RecipePickerSheet({ title, subtitle, slot, onPick }: Props) {
  const { recipes, isCatalogOffline, refetchCatalog } = useRecipes();
  const favouriteIds = useFavouriteIds();
  const { results, query, setQuery, filters, updateFilters } = useRecipeSearch(recipes, favouriteIds);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // Ranking by the current favourites would move a row away from under the tapped heart.
  const [initialFavouriteIds] = useState(favouriteIds);

  const typedText = query.trim();
  const isFavourite = (recipe: Recipe) => favouriteIds?.has(recipe.id) ?? false;
  const wasFavourite = (recipe: Recipe) => initialFavouriteIds?.has(recipe.id) ?? isFavourite(recipe);
  const pickRecipe = (recipe: Recipe) => onPick({ recipe, note: '' });
  const rankedRecipes =
    results && typedText === ''
      ? sortBy(results, [(recipe) => suitsSlot(recipe, slot), 'desc'], [wasFavourite, 'desc'])
      : results;
  const shownRecipes = useDeferredItems(rankedRecipes?.slice(0, rowCount) ?? [], INITIAL_ROW_COUNT);

  function changeQuery(text: string): void {
    setQuery(text);
    setRowCount(PAGE_SIZE);
  }

  const header = (
    <View style={styles.header}>
      <SearchField label="Search or type any meal" value={query} onChange={changeQuery} />
      <RecipeFilterBar filters={filters} onChange={updateFilters} />
    </View>
  );

  return (
    <Sheet title={title} subtitle={subtitle} header={header} isTall>
      <View style={styles.rows}>
        {isCatalogOffline && <OfflineNotice onRetry={refetchCatalog} />}
        {typedText !== '' && (
          <Card>
            <ListRow
              icon={PencilLine}
              title={`Add “${typedText}”`}
              subtitle="As a meal without a recipe"
              onPress={() => onPick({ recipe: null, note: typedText })}
            />
          </Card>
        )}
        {!rankedRecipes && <RecipeRowsSkeleton />}
        {shownRecipes.map((recipe, index) => (
          <RecipeRow key={index} recipe={recipe} isFavourite={isFavourite(recipe)} onPress={pickRecipe} />
        ))}
      </View>
      {rankedRecipes && rankedRecipes.length > rowCount && (
        <Button label="Show more" variant="outline" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
      {rankedRecipes?.length === 0 && (
        <EmptyState
          illustration="recipes"
          isCompact
          title="No recipes match"
          message="Any meal you type can go on the plan."
        >
          {!isDeepEqual(filters, EMPTY_FILTERS) && (
            <Button label="Clear filters" variant="outline" onPress={() => updateFilters(EMPTY_FILTERS)} />
          )}
        </EmptyState>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, marginBottom: -4 },
  rows: { gap: 8 },
});
