import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MEAL_SLOT_LABELS, MEAL_STATUS_LABELS } from '@/domain/labels';
import { getMealName, type Meal } from '@/domain/meal-plan/meals';
import { RecipeImage } from '@/features/photos/recipe-image';

type Props = { meal: Meal; onOpen: () => void; onReopen: () => unknown };

export function CollapsedMealCard({ meal, onOpen, onReopen }: Props) {
  const name = getMealName(meal);
  return (
    <Card role="region" aria-label={name} style={styles.card}>
      <Touchable accessibilityHint="Opens the recipe" onPress={onOpen} style={styles.summary}>
        <RecipeImage recipe={meal.recipeSnapshot} isOutlined style={styles.thumbnail} />
        <View style={styles.text}>
          <Text weight="bold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {`${MEAL_SLOT_LABELS[meal.slot]} · ${MEAL_STATUS_LABELS[meal.status]}`}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={Undo} label={`Reopen ${name}`} color="textSecondary" onPress={onReopen} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 14, paddingVertical: 8 },
  thumbnail: { width: 36, height: 36 },
  text: { flex: 1 },
});
