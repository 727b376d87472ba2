import { atom, useAtom } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnitSystem } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ChartCard } from '@/components/charts/chart-card';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import type { Area } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';
import { formatDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/dates';
import type { Chart } from '@/domain/progress/chart';
import { buildTimeline, selectDefaultMonthCount, type Timeline } from '@/domain/progress/timeline';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { ChartsSkeleton } from './charts-skeleton';
import { RangeSelect } from './range-select';

/** Undefined until the member chooses a range. Null is all time. */
const chosenMonthCountAtom = atom<number | null>();

type Props<Day> = PropsWithChildren<{
  /** Oldest first, or undefined while loading. */
  days: Day[] | undefined;
  buildCharts: (timeline: Timeline<Day>, units: UnitSystem) => Chart[];
  area: Area;
  /** Sits beside the range selector. */
  toolbarItem: ReactNode;
}>;

/** The range selector, which all views share, above the charts of that range. `children` follow the charts. */
export function ChartsView<Day extends { date: LocalDate }>({
  days,
  buildCharts,
  area,
  toolbarItem,
  children,
}: Props<Day>) {
  const [chosenMonthCount, setMonthCount] = useAtom(chosenMonthCountAtom);
  const { units, weekStart } = useProfile();
  const today = useToday();
  const latestDate = days?.at(-1)?.date ?? today;
  const monthCount = chosenMonthCount === undefined ? selectDefaultMonthCount(latestDate, today) : chosenMonthCount;
  const timeline = days && buildTimeline(days, { today, weekStart, monthCount });
  const charts = timeline ? buildCharts(timeline, units) : [];

  return (
    <>
      <View style={styles.toolbar}>
        {toolbarItem}
        <RangeSelect value={monthCount} onChange={setMonthCount} />
      </View>
      <TabScrollView contentContainerStyle={styles.content}>
        {!days && <ChartsSkeleton />}
        {charts.map((chart, index) => (
          <ChartCard key={`${monthCount}:${index}`} chart={chart} area={area} />
        ))}
        {days && charts.length === 0 && (
          <EmptyState
            illustration="progress"
            title="Nothing in this range"
            message={`Latest entry: ${formatDate(latestDate, 'dayMonthYear')}`}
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
