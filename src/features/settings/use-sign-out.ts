import { logOut } from '@/api/auth';
import { usePublicClient } from '@/api/client';
import { useConfirm } from '@/components/sheets/use-confirm';
import { useSession } from '@/features/auth/session/session-provider';
import { flushFeedbackQueue } from '@/features/feedback/feedback-queue';
import { useAccount } from '@/hooks/use-account';
import { describeUnsentWork } from './unsent-work';

const QUESTION = { title: 'Sign out without syncing?', confirmLabel: 'Sign out anyway', cancelLabel: 'Stay signed in' };

/** The returned function syncs, asks if anything would be lost, and then wipes the phone. */
export function useSignOut(): () => Promise<void> {
  const { token, store, apiClient, syncEngine } = useAccount();
  const { signOut } = useSession();
  const publicClient = usePublicClient();
  const confirm = useConfirm();

  async function prepareWipe(): Promise<boolean> {
    if (await syncEngine.syncNow()) await flushFeedbackQueue(store, apiClient);
    const warning = await describeUnsentWork(store.database);
    return !warning || confirm({ ...QUESTION, message: warning });
  }

  return async () => {
    // Offline, the token expires through disuse instead.
    if (await signOut(prepareWipe)) logOut(publicClient, token).catch(() => undefined);
  };
}
