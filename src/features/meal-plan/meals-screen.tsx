import Utensils from 'lucide-react-native/icons/utensils';
import { TabScreen } from '@/components/screens/tab-screen';

export function MealsScreen() {
  return <TabScreen title="Meals" icon={Utensils} />;
}
