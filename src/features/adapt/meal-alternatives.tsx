import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { last } from 'remeda';
import { Chip } from '@/components/chip';
import { OfflineNotice } from '@/components/offline-notice';
import { Text } from '@/components/text';
import { findExchangeableMeal, listPrepLimits, rankQuickerRecipes } from '@/domain/adapt/quicker-recipes';
import { shiftDate } from '@/domain/dates';
import type { Meal } from '@/domain/meal-plan/meals';
import { useAvailableItems } from '@/features/pantry/use-available-items';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useRecipes } from '@/features/recipes/use-recipes';
import { useProfile } from '@/hooks/use-profile';
import { MealOptionCards, MealOptionCardsSkeleton, type MealOption } from './meal-option-cards';

export function MealAlternatives({ meal, onSelect }: { meal: Meal; onSelect: (option: MealOption) => void }) {
  const { dietTags } = useProfile();
  const { recipes, isCatalogOffline, refetchCatalog } = useRecipes();
  const pantryItems = useAvailableItems(meal.date);
  const laterMeals = useMeals({ startDate: shiftDate(meal.date, 1), endDate: shiftDate(meal.date, 6) });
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
      {ranking && laterMeals ? (
        <MealOptionCards
          key={maxPrepMinutes}
          options={ranking.options.map((option) => ({
            ...option,
            laterMeal: findExchangeableMeal(meal, option.recipe, laterMeals),
          }))}
          onSelect={onSelect}
        />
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
