import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from './client';
import type {
  AuthResponse,
  Passkey,
  PasskeyLogin,
  PasskeyLoginOptions,
  PasskeyRegistration,
  PasskeyRegistrationOptions,
} from './generated/schema';
import { fetchAllPages } from './pagination';

export function usePasskeys(client: ApiClient): UseQueryResult<Passkey[]> {
  return useQuery({
    queryKey: ['passkeys'],
    queryFn: () => fetchAllPages<Passkey>(client, '/auth/passkey/credentials'),
    // The query client outlives a sign-in, so the list is dropped with its screen.
    gcTime: 0,
  });
}

export async function fetchRegistrationOptions(client: ApiClient): Promise<PasskeyRegistrationOptions> {
  return (await client.post<PasskeyRegistrationOptions>('/auth/passkey/register/options')).data;
}

export async function registerPasskey(client: ApiClient, registration: PasskeyRegistration): Promise<void> {
  await client.post('/auth/passkey/register', registration);
}

export async function fetchLoginOptions(client: ApiClient): Promise<PasskeyLoginOptions> {
  return (await client.post<PasskeyLoginOptions>('/auth/passkey/login/options')).data;
}

export async function logInWithPasskey(client: ApiClient, login: PasskeyLogin): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/passkey/login', login)).data;
}

export async function removePasskey(client: ApiClient, passkeyId: string): Promise<void> {
  await client.delete(`/auth/passkey/credentials/${passkeyId}`);
}
