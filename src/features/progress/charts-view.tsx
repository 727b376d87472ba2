import { useAtom } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { UnitSystem } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ChartCard } from '@/components/charts/chart-card';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import type { Area } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';
import { formatDate } from '@/domain/date-format';
import type { Chart } from '@/domain/progress/chart';
import type { Timeline } from '@/domain/progress/timeline';
import { useDeferredItems } from '@/hooks/use-deferred-items';
import { useProfile } from '@/hooks/use-profile';
import { chosenMonthCountAtom, type ChartHistory } from './chart-history';
import { ChartsSkeleton } from './charts-skeleton';
import { RangeSelect } from './range-select';

const INITIAL_CHART_COUNT = 3;

type Props<Day> = PropsWithChildren<{
  /** Undefined while loading. */
  history: ChartHistory<Day> | undefined;
  buildCharts: (timeline: Timeline<Day>, units: UnitSystem) => Chart[];
  area: Area;
  /** Sits beside the range selector. */
  toolbarItem: ReactNode;
}>;

/** The range selector above the charts of that range. `children` follow the charts. */
export function ChartsView<Day>({ history, buildCharts, area, toolbarItem, children }: Props<Day>) {
  const [chosenMonthCount, setMonthCount] = useAtom(chosenMonthCountAtom);
  const monthCount = chosenMonthCount === undefined ? history?.monthCount : chosenMonthCount;
  const { units } = useProfile();
  // Measuring it instead would draw the marks a frame after their axes.
  const cardWidth = useWindowDimensions().width - 2 * GUTTER;
  const charts = history?.timeline ? buildCharts(history.timeline, units) : [];
  const shownCharts = useDeferredItems(charts, INITIAL_CHART_COUNT);

  return (
    <>
      <View style={styles.toolbar}>
        {toolbarItem}
        <RangeSelect value={monthCount} onChange={setMonthCount} />
      </View>
      <TabScrollView contentContainerStyle={styles.content}>
        {!history && <ChartsSkeleton />}
        {shownCharts.map((chart, index) => (
          <ChartCard key={index} chart={chart} area={area} width={cardWidth} />
        ))}
        {history && charts.length === 0 && (
          <EmptyState
            illustration="progress"
            isCompact
            title="Nothing in this range"
            message={`Latest entry: ${formatDate(history.latestDate, 'dayMonthYear')}`}
          >
            {monthCount !== null && <Button label="Show all time" onPress={() => setMonthCount(null)} />}
          </EmptyState>
        )}
        {children}
      </TabScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  content: { gap: 12, paddingTop: 2 },
});
