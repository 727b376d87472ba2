import * as z from 'zod/v3';
import type { AuthResponse } from '@/api/generated/schema';
import type { TokenStorage } from '@/services/services';
import { readStoredJson } from './stored-json';

const storedSessionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('active'), accountId: z.string(), token: z.string(), email: z.string() }),
  // The server refused the token. It is kept to learn whether the account has been deleted since.
  z.object({ status: z.literal('expired'), accountId: z.string(), token: z.string(), email: z.string() }),
  // A wipe has begun and not finished.
  z.object({ status: z.literal('wiping'), accountId: z.string() }),
]);

type StoredSession = z.infer<typeof storedSessionSchema>;

export function readStoredSession(tokenStorage: TokenStorage): Promise<StoredSession | null> {
  return readStoredJson(tokenStorage, 'session', storedSessionSchema);
}

/** Returns the session whose records this phone still holds for `email`, although its token was refused. */
export async function findExpiredSession(tokenStorage: TokenStorage, email: string): Promise<AuthResponse | undefined> {
  const session = await readStoredSession(tokenStorage);
  return session?.status === 'expired' && session.email === email.trim().toLowerCase() ? session : undefined;
}

export function writeStoredSession(tokenStorage: TokenStorage, session: StoredSession): Promise<void> {
  return tokenStorage.writeValue('session', JSON.stringify(session));
}
