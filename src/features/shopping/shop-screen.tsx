import { router, useLocalSearchParams } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { TabScreen } from '@/components/screens/tab-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { PantryView } from '@/features/pantry/pantry-view';

const VIEW_OPTIONS = [
  { value: 'list', label: 'Shopping list' },
  { value: 'pantry', label: 'Pantry' },
];

export function ShopScreen() {
  const { view = 'list' } = useLocalSearchParams<{ view?: string }>();
  return (
    <TabScreen title="Shop" icon={ShoppingBasket}>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={(value) => router.setParams({ view: value })} />
      {view === 'pantry' && <PantryView />}
    </TabScreen>
  );
}
