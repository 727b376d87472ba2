import { StyleSheet, View } from 'react-native';
import { unique } from 'remeda';
import { mealSlotValues } from '@/api/generated/schema';
import { Section } from '@/components/section';
import { MEAL_SLOT_LABELS } from '@/domain/labels';
import { buildMeals, type Meal } from '@/domain/meal-plan/meals';
import { formatNumber } from '@/domain/numbers';
import type { PantryItem, PlanEntry } from '@/domain/records';
import { buildShoppingList, isCoveredByPantry } from '@/domain/shopping/shopping-list';
import { StatStrip } from '@/features/recipes/stat-strip';
import { useDeferredItems } from '@/hooks/use-deferred-items';
import { PreviewTile, type PreviewItem } from './preview-tile';
import type { WeekData } from './use-week-data';

const INITIAL_TILE_COUNT = 4;

function buildStat(count: number, singular: string, plural: string) {
  return { value: formatNumber(count), label: count === 1 ? singular : plural };
}

function listStats(entries: PlanEntry[], weekMeals: Meal[], pantryItems: PantryItem[]) {
  const cuisines = unique(entries.flatMap(({ recipeSnapshot }) => recipeSnapshot?.cuisine ?? []));
  const lines = buildShoppingList({ meals: [...weekMeals, ...buildMeals(entries)], pantryItems });
  return [
    buildStat(entries.length, 'meal', 'meals'),
    buildStat(cuisines.length, 'cuisine', 'cuisines'),
    buildStat(lines.filter((line) => !isCoveredByPantry(line)).length, 'thing to buy', 'things to buy'),
  ];
}

export function WeekPreview({ items, data }: { items: PreviewItem[]; data: WeekData }) {
  const entries = items.map(({ entry }) => entry);
  const slots = mealSlotValues.filter((slot) => entries.some((entry) => entry.slot === slot));

  return (
    <View style={styles.preview}>
      <StatStrip stats={listStats(entries, data.weekMeals, data.pantryItems)} />
      {slots.map((slot) => (
        <Section key={slot} title={MEAL_SLOT_LABELS[slot]}>
          <TileGrid items={items.filter(({ entry }) => entry.slot === slot)} />
        </Section>
      ))}
    </View>
  );
}

function TileGrid({ items }: { items: PreviewItem[] }) {
  const shownItems = useDeferredItems(items, INITIAL_TILE_COUNT);
  return (
    <View role="list" style={styles.grid}>
      {shownItems.map((item) => (
        <View key={item.entry.id} style={styles.cell}>
          <PreviewTile {...item} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 16 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { width: '50%', padding: 5 },
});
