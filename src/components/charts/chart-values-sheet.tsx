import { reverse } from 'remeda';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import type { Chart } from '@/domain/progress/chart';
import { formatPeriod } from '@/domain/progress/chart-text';

/** The text alternative of a chart: every point, newest first. */
export function ChartValuesSheet({ chart }: { chart: Chart }) {
  return (
    <Sheet title={chart.title}>
      <ListCard>
        {reverse(chart.points).map(({ startDate, text, remark }) => (
          <ListRow
            key={startDate}
            title={text}
            subtitle={[remark, formatPeriod(startDate, chart)].filter(Boolean).join(' · ')}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
