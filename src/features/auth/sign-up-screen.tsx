import { router } from 'expo-router';
import { signUp } from '@/api/auth';
import { usePublicClient } from '@/api/client';
import type { Credentials } from '@/api/generated/schema';
import { StackScreen } from '@/components/screens/stack-screen';
import { useServices } from '@/services/services-context';
import { CredentialsForm } from './credentials-form';
import { useSession } from './session/session-provider';
import { findExpiredSession } from './session/stored-session';

export function SignUpScreen() {
  const client = usePublicClient();
  const { startSession } = useSession();
  const { tokenStorage } = useServices();

  async function createAccount(credentials: Credentials): Promise<void> {
    // If a restore of the server lost the account, it gets its id back and this phone's records upload again.
    const expiredSession = await findExpiredSession(tokenStorage, credentials.email);
    const auth = await signUp(client, { ...credentials, previousToken: expiredSession?.token });
    await startSession(auth, { isNewAccount: auth.accountId !== expiredSession?.accountId });
  }

  return (
    <StackScreen title="Your account">
      <CredentialsForm
        introduction="An account keeps your plans safe and brings them to your next phone."
        submitLabel="Create account"
        isNewPassword
        onSubmit={createAccount}
        link={{ label: 'I already have an account', onPress: () => router.replace('/sign-in') }}
      />
    </StackScreen>
  );
}
