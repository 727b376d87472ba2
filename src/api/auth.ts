import type { ApiClient } from './client';
import type {
  AuthResponse,
  Credentials,
  PasswordChange,
  PasswordResetConfirmation,
  PasswordResetRequest,
  PasswordResetResponse,
  SignUpRequest,
} from './generated/schema';

export async function signUp(client: ApiClient, request: SignUpRequest): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/signup', request)).data;
}

export async function logIn(client: ApiClient, credentials: Credentials): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/login', credentials)).data;
}

export async function logOut(client: ApiClient, token: string): Promise<void> {
  await client.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function changePassword(client: ApiClient, change: PasswordChange): Promise<void> {
  await client.post('/auth/password', change);
}

export async function requestPasswordReset(
  client: ApiClient,
  request: PasswordResetRequest
): Promise<PasswordResetResponse> {
  return (await client.post<PasswordResetResponse>('/auth/password-reset/request', request)).data;
}

export async function confirmPasswordReset(
  client: ApiClient,
  confirmation: PasswordResetConfirmation
): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/password-reset/confirm', confirmation)).data;
}
