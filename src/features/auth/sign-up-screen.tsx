import { router } from 'expo-router';
import { signUp } from '@/api/auth';
import { usePublicClient } from '@/api/client';
import { Button } from '@/components/button';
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
      >
        <Button
          label="I already have an account"
          variant="plain"
          size="small"
          onPress={() => router.replace('/sign-in')}
        />
      </CredentialsForm>
    </StackScreen>
  );
}
