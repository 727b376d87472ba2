import { View } from 'react-native';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/layout';
import { isCounted } from '@/domain/meal-plan/daily-totals';
import type { Meal } from '@/domain/meal-plan/meals';
import { formatCount } from '@/domain/numbers';
import { formatMacros } from '@/domain/recipes/macro-format';
import { RecipeImage } from '@/features/photos/recipe-image';
import { createThemedStyles } from '@/hooks/use-colors';

function describePreparation({ recipeSnapshot, isLeftovers }: Meal): string {
  if (!recipeSnapshot) return 'No recipe';
  return isLeftovers ? 'Leftovers · no prep' : `${recipeSnapshot.prepMinutes} min`;
}

function listDetails(meal: Meal): string[] {
  if (!meal.recipeSnapshot || !isCounted(meal)) return ['Not counted, and not on your list'];

  const details = [`${formatMacros(meal.recipeSnapshot).kcal} kcal a serving`];
  const extraServings = meal.cookedServings - meal.servings;
  if (extraServings > 0) details.push(`Plus ${formatCount(extraServings, 'serving')} for leftovers`);
  const changeCount = Object.keys(meal.substitutions).length;
  if (changeCount > 0)
    details.push(`${formatCount(changeCount, 'ingredient')} changed. Macros are the original recipe’s.`);
  return details;
}

export function EntrySummary({ meal }: { meal: Meal }) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <RecipeImage recipe={meal.recipeSnapshot} isOutlined style={styles.image} />
      <View style={styles.text}>
        <Text weight="bold">{describePreparation(meal)}</Text>
        {listDetails(meal).map((detail) => (
          <Text key={detail} variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  image: { width: 80, height: 64 },
  text: { flex: 1 },
}));
