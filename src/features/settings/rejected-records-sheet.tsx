import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { capitaliseName } from '@/domain/names';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listRejectedRecords } from './rejected-records';

export function RejectedRecordsSheet() {
  const records = useStoreQuery({
    key: ['rejectedRecords'],
    topics: ['localWrite', 'syncResult'],
    read: listRejectedRecords,
  });

  return (
    <Sheet title="Only on this phone">
      <Text color="textSecondary">
        Our server could not store these. They still work here, and each is sent again when you edit it.
      </Text>
      {records ? (
        <ListCard>
          {records.map(({ key, typeLabel, name }) => (
            <ListRow key={key} title={typeLabel} subtitle={name && capitaliseName(name)} />
          ))}
        </ListCard>
      ) : (
        <ListSkeleton rowCount={1} />
      )}
    </Sheet>
  );
}
