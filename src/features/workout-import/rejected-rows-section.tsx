import { useState } from 'react';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { formatCount } from '@/domain/numbers';
import type { RejectedRow } from '@/domain/workout-import/parse-workout-csv';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

export function RejectedRowsSection({ rows }: { rows: RejectedRow[] }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title={`${formatCount(rows.length, 'row')} left out`}>
      <ListCard>
        {rows.slice(0, visibleCount).map(({ rowNumber, exercise, reason }) => (
          <ListRow
            key={rowNumber}
            title={exercise ? `Row ${rowNumber} · ${exercise}` : `Row ${rowNumber}`}
            subtitle={reason}
          />
        ))}
      </ListCard>
      {rows.length > visibleCount && (
        <Button
          label="Show more rows"
          variant="outline"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
