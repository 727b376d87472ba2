import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import type { Database } from '@/database/database';
import { findLatestCheckInDate, listCheckIns } from '@/database/repositories/check-ins';
import { buildCheckInCharts } from '@/domain/progress/check-in-charts';
import type { CheckIn } from '@/domain/records';
import { useCheckInSheet } from '@/features/check-in/use-check-in-sheet';
import { useStoreQuery } from '@/hooks/use-store-query';
import { readChartHistory, useChartRange, type ChartHistory, type ChartRange } from './chart-history';
import { ChartsView } from './charts-view';

/** Returns null if there is no check-in. */
async function readCheckInHistory(database: Database, range: ChartRange): Promise<ChartHistory<CheckIn> | null> {
  const latestDate = await findLatestCheckInDate(database);
  return latestDate ? readChartHistory(range, latestDate, (startDate) => listCheckIns(database, startDate)) : null;
}

export function CheckInsView({ isFocused }: { isFocused: boolean }) {
  const openCheckInSheet = useCheckInSheet();
  const range = useChartRange();
  const history = useStoreQuery({
    key: ['checkInHistory', range],
    topics: ['checkIn'],
    read: (database) => readCheckInHistory(database, range),
    isEnabled: isFocused,
    keepsPreviousData: true,
  });

  if (history === null) {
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
      history={history}
      buildCharts={buildCheckInCharts}
      area="checkIn"
      toolbarItem={<Button label="Check in" variant="outline" size="small" onPress={openCheckInSheet} />}
    />
  );
}
