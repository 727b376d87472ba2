import { reverse } from 'remeda';
import { Badge } from '@/components/badge';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import type { Area } from '@/constants/colors';
import type { Chart } from '@/domain/progress/chart';
import { formatPeriod } from '@/domain/progress/chart-text';

/** The text alternative of a chart: every point, newest first. */
export function ChartValuesSheet({ chart, area }: { chart: Chart; area: Area }) {
  return (
    <Sheet title={chart.title}>
      <ListCard>
        {reverse(chart.points).map(({ startDate, text, remark }) => (
          <ListRow
            key={startDate}
            title={formatPeriod(startDate, chart)}
            subtitle={remark}
            trailing={<Badge label={text} tone={area} />}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
