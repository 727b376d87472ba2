import { useKeepAwake } from 'expo-keep-awake';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/screens/navigate-back';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Text } from '@/components/text';
import { getMealName, type Meal } from '@/domain/meal-plan/meals';
import { formatMealServings } from '@/domain/today/meal-summary';
import { useAdaptMeal } from '@/features/adapt/use-adapt-meal';
import { RecipeImage } from '@/features/photos/recipe-image';
import { useMealStatus } from '@/features/plan-entries/use-meal-status';
import { CookingIngredients } from './cooking-ingredients';
import { CookingSteps } from './cooking-steps';

export const COVER_ASPECT_RATIO = 2.4;

export function CookingView({ meal }: { meal: Meal }) {
  // Android rejects the release when its activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <StackScreen title={getMealName(meal)} subtitle={formatMealServings(meal)}>
      <StackScrollView footer={<CookingActions meal={meal} />}>
        <CookingContent meal={meal} />
      </StackScrollView>
    </StackScreen>
  );
}

function CookingContent({ meal }: { meal: Meal }) {
  const recipe = meal.recipeSnapshot;
  if (!recipe)
    return <EmptyState illustration="recipes" title="No recipe to follow" message="This meal has only a name." />;

  return (
    <>
      <RecipeImage recipe={recipe} isOutlined style={styles.image} />
      {meal.note !== '' && <Text color="textSecondary">{meal.note}</Text>}
      {meal.isLeftovers ? (
        <EmptyState
          illustration="pantry"
          title="Nothing to prep"
          message="These servings are cooked with an earlier meal."
        />
      ) : (
        <>
          {recipe.ingredients.length > 0 && <CookingIngredients meal={meal} />}
          {recipe.steps.length > 0 && <CookingSteps meal={meal} steps={recipe.steps} />}
          {recipe.steps.length === 0 && <Text color="textSecondary">This recipe has no steps.</Text>}
        </>
      )}
    </>
  );
}

function CookingActions({ meal }: { meal: Meal }) {
  const setMealStatus = useMealStatus();
  const adaptMeal = useAdaptMeal();

  async function finishCooking(): Promise<void> {
    if (await setMealStatus(meal, 'done')) navigateBack();
  }

  if (meal.status !== 'planned') {
    return (
      <Button
        label="Put back on the plan"
        icon={Undo}
        variant="outline"
        onPress={() => setMealStatus(meal, 'planned')}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <Button label="Swap" icon={ArrowLeftRight} variant="outline" onPress={() => adaptMeal(meal)} />
      <Button label="Done" icon={Check} onPress={finishCooking} style={styles.doneButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: COVER_ASPECT_RATIO },
  actions: { flexDirection: 'row', gap: 8 },
  doneButton: { flex: 1 },
});
