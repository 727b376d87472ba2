import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getMealName, type Meal } from '@/domain/meal-plan/meals';
import { formatMealServings, formatMealSummary } from '@/domain/today/meal-summary';
import { useAdaptMeal } from '@/features/adapt/use-adapt-meal';
import { useAvailableItems } from '@/features/pantry/use-available-items';
import { RecipeImage } from '@/features/photos/recipe-image';
import { CollapsedMealCard } from './collapsed-meal-card';

type Props = { meal: Meal; isLarge: boolean; onChangeStatus: (status: Meal['status']) => void };

export function MealCard({ meal, isLarge, onChangeStatus }: Props) {
  const adaptMeal = useAdaptMeal();
  const availableItems = useAvailableItems(meal.date);
  const openCookingView = () => router.navigate(`/cook/${meal.id}`);

  if (meal.status !== 'planned') {
    return <CollapsedMealCard meal={meal} onOpen={openCookingView} onReopen={() => onChangeStatus('planned')} />;
  }

  return (
    <Card role="region" aria-label={getMealName(meal)}>
      <Touchable accessibilityHint="Opens the recipe" onPress={openCookingView}>
        {isLarge && <RecipeImage recipe={meal.recipeSnapshot} isOutlined style={styles.cover} />}
        <View style={styles.header}>
          {!isLarge && <RecipeImage recipe={meal.recipeSnapshot} isOutlined style={styles.thumbnail} />}
          <View style={styles.text}>
            <Text variant="overline" color="mealAccent">
              {formatMealServings(meal)}
            </Text>
            <Text variant="headingSmall" numberOfLines={isLarge ? 3 : 2}>
              {getMealName(meal)}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {formatMealSummary(meal, availableItems ?? [])}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <Button
          label="Done"
          icon={Check}
          variant={isLarge ? 'primary' : 'outline'}
          size="small"
          onPress={() => onChangeStatus('done')}
          style={styles.action}
        />
        <Button
          label="Swap"
          icon={ArrowLeftRight}
          variant="outline"
          size="small"
          onPress={() => adaptMeal(meal)}
          style={styles.action}
        />
        <Button label="Skip" variant="plain" size="small" onPress={() => onChangeStatus('skipped')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3, borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
  thumbnail: { width: 52, height: 52 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 14, paddingBottom: 14 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
