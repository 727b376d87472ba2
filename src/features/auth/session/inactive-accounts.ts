import * as z from 'zod/v3';
import type { Services, TokenStorage } from '@/services/services';
import { deleteAccountData } from './account-storage';
import { readStoredJson } from './stored-json';
import { readStoredSession } from './stored-session';

const inactiveAccountsSchema = z.array(z.object({ accountId: z.string(), token: z.string().nullable() }));

/**
 * An account whose records are still on this phone, because another signed in after its token was refused. With a null
 * `token`, another signed in before its wipe had succeeded.
 */
type InactiveAccount = z.infer<typeof inactiveAccountsSchema>[number];

export async function listInactiveAccounts(tokenStorage: TokenStorage): Promise<InactiveAccount[]> {
  return (await readStoredJson(tokenStorage, 'inactiveAccounts', inactiveAccountsSchema)) ?? [];
}

function saveAccountsExcept(
  tokenStorage: TokenStorage,
  accounts: InactiveAccount[],
  excludedId: string
): Promise<void> {
  const remainingAccounts = accounts.filter(({ accountId }) => accountId !== excludedId);
  return remainingAccounts.length === 0
    ? tokenStorage.deleteValue('inactiveAccounts')
    : tokenStorage.writeValue('inactiveAccounts', JSON.stringify(remainingAccounts));
}

/** Call before the stored session is replaced. A refused token is the only way to learn of its account's deletion. */
export async function recordAccountSwitch(tokenStorage: TokenStorage, nextAccountId: string): Promise<void> {
  const session = await readStoredSession(tokenStorage);
  const accounts = await listInactiveAccounts(tokenStorage);
  if (session?.status === 'expired') accounts.push({ accountId: session.accountId, token: session.token });
  if (session?.status === 'wiping') accounts.push({ accountId: session.accountId, token: null });
  await saveAccountsExcept(tokenStorage, accounts, nextAccountId);
}

/** The account stays listed unless everything was deleted, so that the next launch tries again. */
export async function wipeInactiveAccount(services: Services, accountId: string): Promise<void> {
  if (!(await deleteAccountData(services, accountId))) return;
  await saveAccountsExcept(services.tokenStorage, await listInactiveAccounts(services.tokenStorage), accountId);
}
