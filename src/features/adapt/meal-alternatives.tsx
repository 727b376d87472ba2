import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { last } from 'remeda';
import type { Recipe } from '@/api/generated/schema';
import { Chip } from '@/components/chip';
import { OfflineNotice } from '@/components/offline-notice';
import { Text } from '@/components/text';
import { listPrepLimits, rankQuickerRecipes } from '@/domain/adapt/quicker-recipes';
import type { Meal } from '@/domain/meal-plan/meals';
import { useAvailableItems } from '@/features/pantry/use-available-items';
import { useRecipes } from '@/features/recipes/use-recipes';
import { useProfile } from '@/hooks/use-profile';
import { MealOptionCards, MealOptionCardsSkeleton } from './meal-option-cards';

export function MealAlternatives({ meal, onSelect }: { meal: Meal; onSelect: (recipe: Recipe) => void }) {
  const { dietTags } = useProfile();
  const { recipes, isCatalogOffline, refetchCatalog } = useRecipes();
  const pantryItems = useAvailableItems(meal.date);
  const prepLimits = listPrepLimits(meal);
  const [maxPrepMinutes, setMaxPrepMinutes] = useState(last(prepLimits));
  const ranking =
    recipes && pantryItems && rankQuickerRecipes(meal, { recipes, pantryItems, dietTags, maxPrepMinutes });

  if (ranking?.options.length === 0) {
    if (isCatalogOffline) return <OfflineNotice onRetry={refetchCatalog} />;
    return <Text color="textSecondary">No other recipe fits your diet, but any of these will work.</Text>;
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" weight="bold">
          Something quicker
        </Text>
        <View role="radiogroup" aria-label="Time limit" style={styles.limits}>
          {prepLimits.map((limit) => (
            <Chip
              key={limit}
              role="radio"
              label={limit === maxPrepMinutes ? `${limit} min` : String(limit)}
              aria-label={`${limit} minutes or less`}
              isSelected={limit === maxPrepMinutes}
              onPress={() => setMaxPrepMinutes(limit)}
            />
          ))}
        </View>
      </View>
      {ranking ? (
        <MealOptionCards key={maxPrepMinutes} options={ranking.options} onSelect={onSelect} />
      ) : (
        <MealOptionCardsSkeleton />
      )}
      {ranking?.isNearest && (
        <Text variant="bodySmall" color="textSecondary" aria-live="polite">
          {`Nothing fits in ${maxPrepMinutes} minutes. These come closest.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  limits: { flexDirection: 'row', gap: 6 },
});
