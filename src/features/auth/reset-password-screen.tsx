import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { confirmPasswordReset, requestPasswordReset } from '@/api/auth';
import { usePublicClient } from '@/api/client';
import { StackScreen } from '@/components/screens/stack-screen';
import { ResetCodeForm } from './reset-code-form';
import { ResetEmailForm } from './reset-email-form';
import { useSession } from './session/session-provider';

export function ResetPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const client = usePublicClient();
  const { startSession } = useSession();
  const [pendingReset, setPendingReset] = useState<{ email: string; resetToken: string }>();

  async function sendCode(email: string): Promise<void> {
    const { resetToken } = await requestPasswordReset(client, { email });
    setPendingReset({ email, resetToken });
  }

  return (
    <StackScreen title="Reset password">
      {pendingReset ? (
        <ResetCodeForm
          email={pendingReset.email}
          onResend={() => sendCode(pendingReset.email)}
          onSubmit={async (fields) =>
            startSession(await confirmPasswordReset(client, { ...fields, resetToken: pendingReset.resetToken }))
          }
        />
      ) : (
        <ResetEmailForm initialEmail={params.email ?? ''} onSubmit={sendCode} />
      )}
    </StackScreen>
  );
}
