import { router } from 'expo-router';
import { signUp } from '@/api/auth';
import { usePublicClient } from '@/api/client';
import { StackScreen } from '@/components/screens/stack-screen';
import { CredentialsForm } from './credentials-form';
import { useSession } from './session-provider';

export function SignUpScreen() {
  const client = usePublicClient();
  const { startSession } = useSession();

  return (
    <StackScreen title="Your account">
      <CredentialsForm
        introduction="An account keeps your plans safe and brings them to your next phone."
        submitLabel="Create account"
        isNewPassword
        onSubmit={async (credentials) => startSession(await signUp(client, credentials), { isNewAccount: true })}
        link={{ label: 'I already have an account', onPress: () => router.replace('/sign-in') }}
      />
    </StackScreen>
  );
}
