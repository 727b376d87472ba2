import { OFFLINE_MESSAGE } from '@/api/errors';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ProgressBar } from '@/components/progress-bar';
import { useSignOut } from '@/features/settings/use-sign-out';
import { useAccount } from '@/hooks/use-account';
import { useSyncState } from '@/hooks/use-sync-state';

export function FirstPullScreen() {
  const { syncEngine } = useAccount();
  const { status, progress } = useSyncState();
  const signOut = useSignOut();

  if (status === 'offline' || status === 'error') {
    return (
      <EmptyState
        illustration="offline"
        title={status === 'offline' ? OFFLINE_MESSAGE : 'The download stopped'}
        message="Your plans download to this phone once. Retry picks up where it stopped."
      >
        <Button label="Retry" onPress={syncEngine.syncNow} />
        <Button label="Sign out" variant="plain" onPress={signOut} />
      </EmptyState>
    );
  }
  return (
    <EmptyState illustration="plan" title="Getting your week ready" message="This happens once on each phone.">
      <ProgressBar label="Download progress" fraction={progress} />
    </EmptyState>
  );
}
