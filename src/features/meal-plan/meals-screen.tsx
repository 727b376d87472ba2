import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import { useCallback } from 'react';
import { useCatalogRefresh } from '@/api/catalog';
import { TabScreen } from '@/components/screens/tab-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { RecipesView } from '@/features/recipes/recipes-view';
import { WeekPlanView } from './week-plan-view';

const VIEW_OPTIONS = [
  { value: 'plan', label: 'Week plan' },
  { value: 'recipes', label: 'Recipes' },
];

export function MealsScreen() {
  const { view = 'plan' } = useLocalSearchParams<{ view?: string }>();
  const refreshCatalog = useCatalogRefresh();

  // A tab stays mounted, so returning to it triggers no refetch by itself.
  useFocusEffect(
    useCallback(() => {
      if (view === 'recipes') void refreshCatalog({ stale: true });
    }, [view, refreshCatalog])
  );

  return (
    <TabScreen title="Meals" icon={Utensils}>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={(value) => router.setParams({ view: value })} />
      {view === 'recipes' ? <RecipesView /> : <WeekPlanView />}
    </TabScreen>
  );
}
