import { useState } from 'react';
import { describeRequestError } from '@/api/errors';
import { PasskeyPromptError } from './passkey-errors';

const MESSAGES_BY_CODE = {
  email_taken: 'This email already has an account. Sign in instead.',
  incorrect_password: 'That is not your current password.',
  invalid_code: 'That code does not match, or it has expired. Check it, or send a new one.',
  invalid_credentials: 'That email and password do not match.',
  invalid_request: 'Check the spelling of what you entered.',
  too_many_passkeys: 'There is no room for another passkey. Remove one first.',
  unknown_passkey: 'That passkey was removed from its account. Sign in with email instead.',
};

type AuthRequest = {
  /** What the member reads about the last request, if it was refused. */
  errorMessage: string | undefined;
  /** Resolves to whether `request` succeeded. It never rejects. */
  runRequest: (request: () => Promise<unknown>) => Promise<boolean>;
};

function describeError(error: unknown): string {
  return error instanceof PasskeyPromptError ? error.memberMessage : describeRequestError(error, MESSAGES_BY_CODE);
}

export function useAuthRequest(): AuthRequest {
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runRequest(request: () => Promise<unknown>): Promise<boolean> {
    setErrorMessage(undefined);
    try {
      await request();
      return true;
    } catch (error) {
      setErrorMessage(describeError(error));
      return false;
    }
  }

  return { errorMessage, runRequest };
}
