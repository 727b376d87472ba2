import { randomUUID } from 'node:crypto';
import { logIn, signUp } from '@/api/auth';
import { createAuthorisedClient, createPublicClient } from '@/api/client';
import type { AuthResponse, SignUpRequest } from '@/api/generated/schema';

const PASSWORD = 'a long test password';

export type Login = AuthResponse & { apiUrl: string };

export async function createAccount(apiUrl: string, overrides: Partial<SignUpRequest> = {}): Promise<Login> {
  const request = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...overrides };
  return { ...(await signUp(createPublicClient(apiUrl), request)), apiUrl };
}

export async function logInAgain({ apiUrl, email }: Login): Promise<Login> {
  return { ...(await logIn(createPublicClient(apiUrl), { email, password: PASSWORD })), apiUrl };
}

export function createClient({ apiUrl, token }: Login) {
  return createAuthorisedClient({ apiUrl, token, signal: new AbortController().signal, onUnauthorised: jest.fn() });
}
