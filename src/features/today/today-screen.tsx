import Sun from 'lucide-react-native/icons/sun';
import { TabScreen } from '@/components/screens/tab-screen';

export function TodayScreen() {
  return <TabScreen title="Today" icon={Sun} />;
}
