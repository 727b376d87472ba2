import type { ApiClient } from './client';
import type { AuthResponse, Credentials } from './generated/schema';

export async function signUp(client: ApiClient, credentials: Credentials): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/signup', credentials)).data;
}

export async function logIn(client: ApiClient, credentials: Credentials): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/login', credentials)).data;
}

export async function logOut(client: ApiClient, token: string): Promise<void> {
  await client.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
}
