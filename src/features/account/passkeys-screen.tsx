import Plus from 'lucide-react-native/icons/plus';
import { OFFLINE_MESSAGE } from '@/api/errors';
import type { Passkey } from '@/api/generated/schema';
import { removePasskey, usePasskeys } from '@/api/passkeys';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorMessage } from '@/components/form/error-message';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { useConfirm } from '@/components/sheets/use-confirm';
import { ListSkeleton } from '@/components/skeleton';
import { createPasskey } from '@/features/auth/passkey-ceremonies';
import { useAuthRequest } from '@/features/auth/use-auth-request';
import { useAccount } from '@/hooks/use-account';
import { PasskeyList } from './passkey-list';

export function PasskeysScreen() {
  const { apiClient } = useAccount();
  const confirm = useConfirm();
  const { data: passkeys, isPending, isError, isSuccess, refetch } = usePasskeys(apiClient);
  const { errorMessage, runRequest } = useAuthRequest();

  async function changePasskeys(request: () => Promise<void>): Promise<void> {
    await runRequest(request);
    // A refusal can mean that another phone changed the list, so it is read again either way.
    await refetch();
  }

  async function confirmRemoval({ id, name }: Passkey): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this passkey?',
      message: `The passkey from ${name} will no longer sign you in. Your password still will.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) await changePasskeys(() => removePasskey(apiClient, id));
  }

  return (
    <StackScreen title="Passkeys">
      <StackScrollView
        footer={
          !isError && (
            <>
              <ErrorMessage message={errorMessage} />
              <Button
                label="Add a passkey"
                icon={Plus}
                onPress={() => changePasskeys(() => createPasskey(apiClient))}
              />
            </>
          )
        }
      >
        {isPending && <ListSkeleton rowCount={1} />}
        {isError && (
          <EmptyState illustration="offline" title={OFFLINE_MESSAGE} message="Managing passkeys needs a connection.">
            <Button label="Retry" onPress={() => refetch()} />
          </EmptyState>
        )}
        {isSuccess && <PasskeyList passkeys={passkeys} onRemove={confirmRemoval} />}
      </StackScrollView>
    </StackScreen>
  );
}
