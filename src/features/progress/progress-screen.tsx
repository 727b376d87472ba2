import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { TabScreen } from '@/components/screens/tab-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { CheckInsView } from './check-ins-view';
import { RunningView } from './running-view';
import { StrengthView } from './strength-view';

const VIEW_OPTIONS = [
  { value: 'strength', label: 'Strength' },
  { value: 'running', label: 'Running' },
  { value: 'check-ins', label: 'Check-ins' },
];

export function ProgressScreen() {
  const { view = 'strength' } = useLocalSearchParams<{ view?: string }>();
  // The tab stays mounted. Its queries pause while another is shown, or every saved set would run them again.
  const isFocused = useIsFocused();

  return (
    <TabScreen title="Progress" icon={ChartLine}>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={(value) => router.setParams({ view: value })} />
      {view === 'strength' && <StrengthView isFocused={isFocused} />}
      {view === 'running' && <RunningView isFocused={isFocused} />}
      {view === 'check-ins' && <CheckInsView isFocused={isFocused} />}
    </TabScreen>
  );
}
