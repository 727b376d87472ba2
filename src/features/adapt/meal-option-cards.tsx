import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { range } from 'remeda';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { GUTTER } from '@/constants/layout';
import { MAX_FONT_SCALES, TEXT_VARIANTS } from '@/constants/typography';
import type { RecipeOption } from '@/domain/adapt/quicker-recipes';
import { formatDate } from '@/domain/date-format';
import type { Meal } from '@/domain/meal-plan/meals';
import { RecipeImage } from '@/features/photos/recipe-image';

const MAX_CARD_COUNT = 9;
const VISIBLE_CARD_COUNT = 3;
const MIN_CARD_WIDTH = 110;
const CARD_GAP = 8;

/** With a `laterMeal`, selecting the option exchanges the days of the two meals. */
export type MealOption = RecipeOption & { laterMeal: Meal | undefined };

function useCardWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(
    MIN_CARD_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.body),
    (width - 2 * GUTTER + CARD_GAP) / VISIBLE_CARD_COUNT - CARD_GAP
  );
}

export function MealOptionCards({
  options,
  onSelect,
}: {
  options: MealOption[];
  onSelect: (option: MealOption) => void;
}) {
  const width = useCardWidth();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.slice(0, MAX_CARD_COUNT).map(({ recipe, missingCount, laterMeal }) => (
        <Touchable key={recipe.id} onPress={() => onSelect({ recipe, missingCount, laterMeal })} style={{ width }}>
          <RecipeImage recipe={recipe} isOutlined style={styles.image} />
          <Text variant="bodySmall" weight="bold" numberOfLines={2} style={styles.name}>
            {recipe.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${recipe.prepMinutes} min · `}
            <Text variant="caption" weight="bold" color={missingCount === 0 ? 'workoutAccent' : 'textSecondary'}>
              {missingCount === 0 ? 'Have it all' : `${missingCount} to buy`}
            </Text>
          </Text>
          {laterMeal && (
            <Text variant="caption" weight="bold" color="mealAccent">
              {`Swaps with ${formatDate(laterMeal.date, 'shortWeekday')}`}
            </Text>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

export function MealOptionCardsSkeleton() {
  const width = useCardWidth();
  return (
    <Skeleton style={styles.skeleton}>
      {range(0, VISIBLE_CARD_COUNT).map((index) => (
        <View key={index} style={styles.skeletonCard}>
          <SkeletonBlock width={width} height={width} />
          <SkeletonBlock height={32} />
          <SkeletonBlock width="70%" height={16} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GUTTER },
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  image: { aspectRatio: 1, marginBottom: 6 },
  name: { minHeight: 2 * TEXT_VARIANTS.bodySmall.lineHeight },
  skeleton: { flexDirection: 'row', gap: CARD_GAP },
  skeletonCard: { gap: 6 },
});
