import ChartLine from 'lucide-react-native/icons/chart-line';
import { TabScreen } from '@/components/screens/tab-screen';

export function ProgressScreen() {
  return <TabScreen title="Progress" icon={ChartLine} />;
}
