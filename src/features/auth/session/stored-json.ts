import type * as z from 'zod/v3';
import type { TokenKey, TokenStorage } from '@/services/services';

/** A value that cannot be decrypted or parsed counts as absent, so that the member can sign in to their records again. */
export async function readStoredJson<Value>(
  tokenStorage: TokenStorage,
  key: TokenKey,
  schema: z.ZodType<Value>
): Promise<Value | null> {
  try {
    const json = await tokenStorage.readValue(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    // The error is not logged, because its message can quote the token.
    console.warn(`The stored value "${key}" is unreadable, and is ignored`);
    return null;
  }
}
