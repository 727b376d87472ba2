import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';
import { TabBar } from '@/components/tab-bar';
import { TabRestTimer } from '@/features/rest-timer/tab-rest-timer';

const TABS = [
  { name: 'index', label: 'Today', icon: Sun },
  { name: 'meals', label: 'Meals', icon: Utensils },
  { name: 'shop', label: 'Shop', icon: ShoppingBasket },
  { name: 'train', label: 'Train', icon: Dumbbell },
  { name: 'progress', label: 'Progress', icon: ChartLine },
];

export function TabsLayout() {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={({ state, navigation }) => (
          <TabBar tabs={TABS} selectedIndex={state.index} onSelect={(name) => navigation.navigate(name)} />
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <TabRestTimer />
    </>
  );
}
