import { router, useLocalSearchParams } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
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
  return (
    <TabScreen title="Meals" icon={Utensils}>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={(value) => router.setParams({ view: value })} />
      {view === 'recipes' ? <RecipesView /> : <WeekPlanView />}
    </TabScreen>
  );
}
