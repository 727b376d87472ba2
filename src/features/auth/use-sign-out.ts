import { logOut } from '@/api/auth';
import { usePublicClient } from '@/api/client';
import { useConfirm } from '@/components/sheets/use-confirm';
import { countVersions } from '@/database/record-versions';
import { formatCount } from '@/domain/numbers';
import { useAccount } from '@/hooks/use-account';
import { useSession } from './session-provider';

/** The returned function syncs, asks if changes would be lost, and then wipes the phone. */
export function useSignOut(): () => Promise<void> {
  const { token, store, syncEngine } = useAccount();
  const { wipeSession } = useSession();
  const client = usePublicClient();
  const confirm = useConfirm();

  function confirmDataLoss(changeCount: number): Promise<boolean> {
    return confirm({
      title: 'Sign out without syncing?',
      message: `${formatCount(changeCount, 'change is', 'changes are')} only on this phone and would be lost.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    });
  }

  return async () => {
    await syncEngine.syncNow();
    const unsyncedCount = await countVersions(store.database, ['dirty', 'rejected']);
    if (unsyncedCount > 0 && !(await confirmDataLoss(unsyncedCount))) return;

    // Sign-out has to work offline. A token that is not revoked expires through disuse.
    logOut(client, token).catch(() => undefined);
    await wipeSession();
  };
}
