import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { TabScreen } from '@/components/screens/tab-screen';

export function TrainScreen() {
  return <TabScreen title="Train" icon={Dumbbell} />;
}
