import { listPantryItems } from '@/database/repositories/pantry-items';
import type { Account } from '@/hooks/use-account';
import { createPantryItem } from '@test/factories/meals';
import { createFakeServices } from '@test/fakes/fake-services';
import { saveRecords } from '@test/sqlite';
import { createSessionManager, type SessionManager } from './session-manager';

const AUTH = { token: 'token', accountId: 'first', email: 'first@example.com' };
const pantryItem = createPantryItem();

let services: ReturnType<typeof createFakeServices>;
let manager: SessionManager;
let account: Account;

beforeEach(async () => {
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  services = createFakeServices();
  manager = createSessionManager(services, (currentAccount) => (account = currentAccount));
  await manager.startSession(AUTH);
  await saveRecords(account.store, 'pantryItem', [pantryItem]);
});

afterEach(() => manager.suspendSession());

it('restores the records without a connection', async () => {
  await manager.suspendSession();

  await manager.restoreSession();

  expect(await listPantryItems(account.store.database)).toEqual([pantryItem]);
});

it('discards a token that has no database', async () => {
  await manager.suspendSession();
  await services.databases.deleteDatabase('first.db');

  await manager.restoreSession();

  expect(await services.tokenStorage.readValue()).toBeNull();
});

it('shows another account none of the records', async () => {
  await manager.suspendSession();

  await manager.startSession({ ...AUTH, accountId: 'second' });

  expect(await listPantryItems(account.store.database)).toEqual([]);
});

it('leaves no records after a wipe', async () => {
  await manager.wipeSession();

  await manager.startSession(AUTH);

  expect(await listPantryItems(account.store.database)).toEqual([]);
});

it('cancels every reminder in a wipe', async () => {
  await services.reminderNotifier.schedule({ id: 'meal', triggerAt: Date.now() + 1000, repeat: 'daily' });

  await manager.wipeSession();

  expect(services.reminderNotifier.scheduledReminders.size).toBe(0);
});
