import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { listCheckIns } from '@/database/repositories/check-ins';
import { buildCheckInCharts } from '@/domain/progress/check-in-charts';
import { useCheckInSheet } from '@/features/check-in/use-check-in-sheet';
import { useStoreQuery } from '@/hooks/use-store-query';
import { ChartsView } from './charts-view';

export function CheckInsView({ isFocused }: { isFocused: boolean }) {
  const openCheckInSheet = useCheckInSheet();
  const checkIns = useStoreQuery({ key: ['checkIns'], topics: ['checkIn'], read: listCheckIns, isEnabled: isFocused });

  if (checkIns?.length === 0) {
    return (
      <TabScrollView>
        <EmptyState
          illustration="checkIn"
          title="No check-ins yet"
          message="Sleep, water, mood, energy and soreness each get a chart here."
        >
          <Button label="Check in" onPress={openCheckInSheet} />
        </EmptyState>
      </TabScrollView>
    );
  }

  return (
    <ChartsView
      days={checkIns}
      buildCharts={buildCheckInCharts}
      area="checkIn"
      toolbarItem={<Button label="Check in" variant="outline" size="small" onPress={openCheckInSheet} />}
    />
  );
}
