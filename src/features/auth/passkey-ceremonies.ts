import Constants from 'expo-constants';
import * as Passkeys from 'react-native-passkeys';
import type { ApiClient } from '@/api/client';
import type { AuthResponse } from '@/api/generated/schema';
import { fetchLoginOptions, fetchRegistrationOptions, logInWithPasskey, registerPasskey } from '@/api/passkeys';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { handlePromptError } from './passkey-errors';

/** Adds a passkey under the phone's name, unless the member cancels the prompt. */
export async function createPasskey(client: ApiClient): Promise<void> {
  const options = await fetchRegistrationOptions(client);
  const credential = await Passkeys.create(options).catch(handlePromptError);
  const name = Constants.deviceName?.slice(0, MAX_NAME_LENGTH) || 'Phone';
  if (credential) await registerPasskey(client, { name, credential });
}

/** Resolves to null if the member cancels the prompt. */
export async function authenticateWithPasskey(client: ApiClient): Promise<AuthResponse | null> {
  const options = await fetchLoginOptions(client);
  const credential = await Passkeys.get(options).catch(handlePromptError);
  return credential ? logInWithPasskey(client, { credential }) : null;
}
