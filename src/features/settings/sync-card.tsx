import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useSheet } from '@/components/sheets/use-sheet';
import { countVersions, type RecordVersion } from '@/database/record-versions';
import { formatCount } from '@/domain/numbers';
import { useAccount } from '@/hooks/use-account';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useSyncState } from '@/hooks/use-sync-state';
import { RejectedRecordsSheet } from './rejected-records-sheet';
import { describeSyncStatus } from './sync-status';

function useRecordCount(status: RecordVersion['status']): number {
  const recordCount = useStoreQuery({
    key: ['recordCount', status],
    topics: ['localWrite', 'syncResult'],
    read: (database) => countVersions(database, [status]),
  });
  return recordCount ?? 0;
}

export function SyncCard() {
  const { email, syncEngine } = useAccount();
  const openSheet = useSheet();
  const syncState = useSyncState();
  const dirtyCount = useRecordCount('dirty');
  const rejectedCount = useRecordCount('rejected');
  const { title, detail } = describeSyncStatus(syncState, dirtyCount, rejectedCount);
  const isStopped = syncState.status === 'offline' || syncState.status === 'error';

  return (
    <ListCard>
      <ListRow title="Signed in" subtitle={email} icon={UserRound} />
      <View style={styles.status}>
        <ListRow
          title={title}
          subtitle={detail}
          icon={isStopped ? CloudOff : CloudCheck}
          area={isStopped ? 'checkIn' : 'workout'}
          trailing={isStopped && <Button label="Retry" variant="outline" size="small" onPress={syncEngine.syncNow} />}
        />
      </View>
      {rejectedCount > 0 && (
        <ListRow
          title={`${formatCount(rejectedCount, 'item')} only on this phone`}
          subtitle="See what did not sync"
          icon={Smartphone}
          onPress={() => openSheet(() => <RejectedRecordsSheet />)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // As tall without Retry as with it, so that a change of status moves nothing under the finger.
  status: { minHeight: 60, justifyContent: 'center' },
});
