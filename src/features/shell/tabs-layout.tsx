import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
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

// The navigator renders several times for each change of tab. In a component, React Compiler keeps `onSelect` stable.
function NavigationTabBar({
  selectedIndex,
  navigation,
}: Pick<BottomTabBarProps, 'navigation'> & { selectedIndex: number }) {
  return <TabBar tabs={TABS} selectedIndex={selectedIndex} onSelect={(name) => navigation.navigate(name)} />;
}

export function TabsLayout() {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={({ state, navigation }) => <NavigationTabBar selectedIndex={state.index} navigation={navigation} />}
      >
        {TABS.map(({ name }) => (
          // Progress reads nothing until it is focused, so mounting it at launch is cheap and shortens its first opening.
          <Tabs.Screen key={name} name={name} options={{ lazy: name !== 'progress' }} />
        ))}
      </Tabs>
      <TabRestTimer />
    </>
  );
}
