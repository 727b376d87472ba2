import { router } from 'expo-router';
import { logIn } from '@/api/auth';
import { usePublicClient } from '@/api/client';
import { StackScreen } from '@/components/screens/stack-screen';
import { CredentialsForm } from './credentials-form';
import { useSession } from './session/session-provider';

export function SignInScreen() {
  const client = usePublicClient();
  const { startSession } = useSession();

  return (
    <StackScreen title="Welcome back">
      <CredentialsForm
        introduction="Everything is where you left it."
        submitLabel="Sign in"
        onSubmit={async (credentials) => startSession(await logIn(client, credentials))}
        link={{
          label: 'Forgot your password?',
          onPress: (email) => router.navigate({ pathname: '/reset-password', params: { email } }),
        }}
      />
    </StackScreen>
  );
}
