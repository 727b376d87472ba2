import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { GUTTER } from '@/constants/layout';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { CatalogRefreshControl } from './catalog-refresh-control';
import { RecipeRow } from './recipe-row';

// Each search renders the rows within this distance of the screen too, so it is the height of one row.
const DRAW_DISTANCE = 120;

type Props = {
  recipes: Recipe[] | undefined;
  favouriteIds: ReadonlySet<string> | undefined;
  /** Is shown while there are no rows. */
  placeholder: ReactNode;
  ref: Ref<FlashListRef<Recipe>>;
};

function openRecipe({ id }: Recipe): void {
  router.navigate({ pathname: '/recipes/[id]', params: { id } });
}

export function RecipeList({ recipes, favouriteIds, placeholder, ref }: Props) {
  const offsets = useBottomOffsets();
  return (
    <FlashList
      ref={ref}
      role="list"
      data={recipes}
      drawDistance={DRAW_DISTANCE}
      // Rows are keyed by index, so that a new search updates them in place instead of moving and remounting them.
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RecipeRow recipe={item} isFavourite={favouriteIds?.has(item.id) ?? false} onPress={openRecipe} />
        </View>
      )}
      ListEmptyComponent={<View style={styles.item}>{placeholder}</View>}
      // FlashList would otherwise scroll after a row that a new search has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<CatalogRefreshControl />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: offsets.content }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
