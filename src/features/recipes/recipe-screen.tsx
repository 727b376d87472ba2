import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod/v3';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { mealSlotValues } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { ListSkeleton, SkeletonBlock } from '@/components/skeleton';
import { createVocabularySchema } from '@/domain/input-schemas';
import { RecipeDetail } from './detail/recipe-detail';
import { RecipeDetailSkeleton } from './detail/recipe-detail-skeleton';
import { useRecipes } from './use-recipes';

const cellSchema = z.object({ date: z.string().date(), slot: createVocabularySchema(mealSlotValues) });

/** The optional parameters `date` and `slot` preselect the cell that "Add to plan" fills. */
export function RecipeScreen() {
  const params = useLocalSearchParams<{ id: string; date?: string; slot?: string }>();
  const { recipes, isCatalogPending } = useRecipes();
  const recipe = recipes?.find(({ id }) => id === params.id);

  if (recipe) return <RecipeDetail key={recipe.id} recipe={recipe} initialCell={cellSchema.safeParse(params).data} />;
  return !recipes || isCatalogPending ? <RecipeDetailSkeleton /> : <MissingRecipeScreen />;
}

/** Stands in for a recipe that is loading, not downloaded or deleted. */
export function MissingRecipeScreen() {
  return (
    <StackScreen title="Recipe">
      <StackScrollView>
        <RecipePlaceholder />
      </StackScrollView>
    </StackScreen>
  );
}

function RecipePlaceholder() {
  const { recipes, hasCatalog, isCatalogPending, refetchCatalog } = useRecipes();

  if (!recipes || isCatalogPending) {
    return (
      <>
        <SkeletonBlock height={200} />
        <ListSkeleton rowCount={5} />
      </>
    );
  }
  if (!hasCatalog) {
    return (
      <EmptyState illustration="offline" title={OFFLINE_MESSAGE} message="This recipe is not on your phone yet.">
        <Button label="Retry" onPress={refetchCatalog} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="recipes"
      title="This recipe is no longer here"
      message="Meals you planned with it keep their ingredients and steps."
    >
      <Button label="Browse recipes" onPress={() => router.dismissTo('/meals?view=recipes')} />
    </EmptyState>
  );
}
