import { StyleSheet, View } from 'react-native';
import { useNutrientSearch } from '@/api/nutrients';
import { Badge } from '@/components/badge';
import { ListCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { OfflineNotice } from '@/components/offline-notice';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { suggestIngredients, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { capitaliseName } from '@/domain/names';
import { formatMacros } from '@/domain/recipes/macro-format';
import type { NutrientSource } from '@/domain/recipes/nutrients';

const OFFLINE_RESULT_COUNT = 20;

type Props = { query: string; table: IngredientTable; onSelect: (food: NutrientSource) => void };

/** Shows the server's foods for `query`, or those of the cached table while offline. */
export function FoodResults({ query, table, onSelect }: Props) {
  const { data, isError, refetch } = useNutrientSearch(query);
  const foods = isError ? suggestIngredients(table, query, OFFLINE_RESULT_COUNT) : data;
  if (!foods) return <ListSkeleton rowCount={6} />;

  return (
    <>
      {isError && <OfflineNotice onRetry={refetch} />}
      {foods.length === 0 ? (
        <EmptyState
          illustration="pantry"
          title={query === '' ? 'Search for a food' : 'No foods match'}
          message={`${isError ? 'Look it up once you are online' : 'Try one simple word'}, or type the macros in yourself.`}
        />
      ) : (
        <ListCard>
          {foods.map((food) => (
            <FoodRow key={food.name} food={food} onPress={() => onSelect(food)} />
          ))}
        </ListCard>
      )}
    </>
  );
}

function FoodRow({ food, onPress }: { food: NutrientSource; onPress: () => void }) {
  const { kcal, protein, carbs, fat } = formatMacros(food);
  const { name, usdaDescription = name, form } = food;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text weight="bold" style={styles.name}>
          {capitaliseName(name)}
        </Text>
        {form && <Badge label={capitaliseName(form)} tone="primary" size="small" />}
      </View>
      {usdaDescription !== name && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {usdaDescription}
        </Text>
      )}
      <Text variant="bodySmall" color="textSecondary" isTabular>
        <Text variant="bodySmall" weight="bold" color="mealAccent">
          {kcal} kcal
        </Text>
        {` · P ${protein} · C ${carbs} · F ${fat} g`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  name: { flex: 1 },
});
