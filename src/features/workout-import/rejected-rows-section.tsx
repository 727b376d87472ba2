import { ListRow } from '@/components/list-row';
import { PagedListCard } from '@/components/paged-list-card';
import { Section } from '@/components/section';
import { formatCount } from '@/domain/numbers';
import type { RejectedRow } from '@/domain/workout-import/parse-workout-csv';

export function RejectedRowsSection({ rows }: { rows: RejectedRow[] }) {
  return (
    <Section title={`${formatCount(rows.length, 'row')} left out`}>
      <PagedListCard
        items={rows}
        initialCount={5}
        renderItem={({ rowNumber, exercise, reason }) => (
          <ListRow
            key={rowNumber}
            title={exercise ? `Row ${rowNumber} · ${exercise}` : `Row ${rowNumber}`}
            subtitle={reason}
          />
        )}
      />
    </Section>
  );
}
