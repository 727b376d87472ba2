import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { fetchExport } from '@/api/account';
import { describeRequestError, OFFLINE_MESSAGE } from '@/api/errors';
import { ListRow } from '@/components/list-row';
import { useAccount } from '@/hooks/use-account';
import { useColors } from '@/hooks/use-colors';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { useServices } from '@/services/services-context';

export function ExportRow() {
  const colors = useColors();
  const today = useToday();
  const showToast = useToast();
  const { sharing } = useServices();
  const { apiClient, syncEngine } = useAccount();

  async function exportData(): Promise<void> {
    const isSynced = await syncEngine.syncNow();
    // Sync notices a dead connection long before the export's own timeout would.
    if (syncEngine.getState().status === 'offline') return showToast({ message: OFFLINE_MESSAGE });

    const content = await fetchExport(apiClient);
    await sharing.shareFile({ name: `evenweek-${today}.json`, mimeType: 'application/json', content });
    if (!isSynced) showToast({ message: 'Changes that have not synced yet are not in this file.' });
  }

  const { mutate: startExport, isPending } = useMutation({
    mutationFn: exportData,
    onError: (error) => showToast({ message: describeRequestError(error) }),
  });

  return (
    <ListRow
      title="Export data"
      subtitle={isPending ? 'Preparing your file' : 'Everything, in one JSON file'}
      icon={Share}
      area="workout"
      trailing={isPending ? <ActivityIndicator color={colors.text} /> : undefined}
      onPress={isPending ? undefined : () => startExport()}
    />
  );
}
