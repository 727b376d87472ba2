import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { OfflineNotice } from '@/components/offline-notice';
import { FloatingBar } from '@/components/screens/floating-bar';
import { SearchField } from '@/components/search-field';
import { GUTTER } from '@/constants/layout';
import { RecipeFilterBar } from './recipe-filter-bar';
import { RecipeList } from './recipe-list';
import { RecipeRowsSkeleton } from './recipe-row';
import { useFavouriteIds } from './use-favourite-ids';
import { useRecipeSearch } from './use-recipe-search';
import { useRecipes } from './use-recipes';

function openEditor(): void {
  router.navigate('/recipe-editor');
}

export function RecipesView() {
  const { recipes, isCatalogOffline, refetchCatalog } = useRecipes();
  const favouriteIds = useFavouriteIds();
  const { results, query, setQuery, filters, updateFilters, clearFilters } = useRecipeSearch(recipes, favouriteIds);
  const hasRecipes = recipes?.length !== 0;
  const listRef = useRef<FlashListRef<Recipe>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, filters]);

  return (
    <>
      <View style={styles.header}>
        <RecipeFilterBar filters={filters} onChange={updateFilters} />
        {isCatalogOffline && <OfflineNotice onRetry={refetchCatalog} />}
      </View>
      <RecipeList
        ref={listRef}
        recipes={results}
        favouriteIds={favouriteIds}
        placeholder={
          results ? <NoResults hasRecipes={hasRecipes} onClearFilters={clearFilters} /> : <RecipeRowsSkeleton />
        }
      />
      {hasRecipes && (
        <FloatingBar>
          <SearchField label="Search recipes" value={query} onChange={setQuery} style={styles.search} />
          <Button label="New recipe" icon={Plus} isIconOnly onPress={openEditor} />
        </FloatingBar>
      )}
    </>
  );
}

function NoResults({ hasRecipes, onClearFilters }: { hasRecipes: boolean; onClearFilters: () => void }) {
  if (hasRecipes) {
    return (
      <EmptyState
        illustration="recipes"
        isCompact
        title="No recipes match"
        message="Try fewer filters or another word."
      >
        <Button label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="offline"
      isCompact
      title="No recipes here yet"
      message="They download once you are online."
    >
      <Button label="Write my own" onPress={openEditor} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 6 },
  search: { flex: 1 },
});
