import { useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/screens/navigate-back';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { ListSkeleton, SkeletonBlock } from '@/components/skeleton';
import { findMeal } from '@/database/repositories/plan-entries';
import { useStoreQuery } from '@/hooks/use-store-query';
import { CookingView, COVER_ASPECT_RATIO } from './cooking-view';

export function CookingScreen() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const meal = useStoreQuery({
    key: ['meal', entryId],
    topics: ['planEntry', 'ownRecipe'],
    read: (database) => findMeal(database, entryId),
  });
  if (meal) return <CookingView meal={meal} />;

  return (
    <StackScreen title="Meal">
      <StackScrollView>
        {meal === undefined ? (
          <>
            <SkeletonBlock style={{ aspectRatio: COVER_ASPECT_RATIO }} />
            <ListSkeleton rowCount={6} />
          </>
        ) : (
          <EmptyState
            illustration="plan"
            title="This meal has left the plan"
            message="It may have been removed on another phone."
          >
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        )}
      </StackScrollView>
    </StackScreen>
  );
}
