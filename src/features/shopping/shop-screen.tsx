import { router, useLocalSearchParams } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { TabScreen } from '@/components/screens/tab-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { PantryView } from '@/features/pantry/pantry-view';
import { ShareListButton } from './share-list-button';
import { ShoppingListView } from './shopping-list-view';

const VIEW_OPTIONS = [
  { value: 'list', label: 'Shopping list' },
  { value: 'pantry', label: 'Pantry' },
];

export function ShopScreen() {
  const view = useLocalSearchParams().view === 'pantry' ? 'pantry' : 'list';
  return (
    <TabScreen title="Shop" icon={ShoppingBasket} headerAction={view === 'list' && <ShareListButton />}>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={(value) => router.setParams({ view: value })} />
      {view === 'list' ? <ShoppingListView /> : <PantryView />}
    </TabScreen>
  );
}
