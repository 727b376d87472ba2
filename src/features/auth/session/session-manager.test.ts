import { waitFor } from '@testing-library/react-native';
import { listPantryItems } from '@/database/repositories/pantry-items';
import type { Account } from '@/hooks/use-account';
import { createPantryItem } from '@test/factories/meals';
import { createFakeServices } from '@test/fakes/fake-services';
import { saveRecords } from '@test/sqlite';
import { openAccountStore } from './account-storage';
import { createSessionManager, type SessionManager } from './session-manager';

const AUTH = { token: 'token', accountId: 'first', email: 'first@example.com' };
const pantryItem = createPantryItem();

let services: ReturnType<typeof createFakeServices>;
let manager: SessionManager;
let account: Account;

beforeEach(async () => {
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  services = createFakeServices();
  manager = createSessionManager(services, (state) => (account = state.account));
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

  expect(await services.tokenStorage.readValue('session')).toBeNull();
});

it('reopens the records at the next sign-in when the stored session is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await manager.suspendSession();
  await services.tokenStorage.writeValue('session', 'not JSON');
  await manager.restoreSession();

  await manager.startSession(AUTH);

  expect(await listPantryItems(account.store.database)).toEqual([pantryItem]);
});

it('shows another account none of the records', async () => {
  await manager.suspendSession();

  await manager.startSession({ ...AUTH, accountId: 'second' });

  expect(await listPantryItems(account.store.database)).toEqual([]);
});

it('leaves no records after a wipe', async () => {
  await manager.wipeSession('signedOut');

  await manager.startSession(AUTH);

  expect(await listPantryItems(account.store.database)).toEqual([]);
});

it('deletes the files of the signed-in account alone in a wipe', async () => {
  await manager.suspendSession();
  await manager.startSession({ ...AUTH, accountId: 'second' });

  await manager.wipeSession('signedOut');

  expect(services.files.deleteAccountFiles.mock.calls).toEqual([['second']]);
});

it('cancels every reminder in a wipe', async () => {
  await services.reminderNotifier.schedule({ id: 'meal', triggerAt: Date.now() + 1000, repeat: 'daily' });

  await manager.wipeSession('signedOut');

  expect(services.reminderNotifier.scheduledReminders.size).toBe(0);
});

describe('a wipe that is interrupted', () => {
  async function listStoredItems() {
    return listPantryItems((await openAccountStore(services, 'first')).database);
  }

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('deletes the database although deleting the files throws', async () => {
    services.files.deleteAccountFiles.mockRejectedValue(new Error('directory is busy'));

    await manager.wipeSession('deleted');

    expect(await listStoredItems()).toEqual([]);
  });

  it('has replaced the token with a marker before it deletes anything', async () => {
    let storedValue;
    services.files.deleteAccountFiles.mockImplementation(
      async () => (storedValue = await services.tokenStorage.readValue('session'))
    );

    await manager.wipeSession('deleted');

    expect(storedValue).toBe('{"status":"wiping","accountId":"first"}');
  });

  it('resumes from the marker after the process was killed', async () => {
    await manager.suspendSession();
    await services.tokenStorage.writeValue('session', '{"status":"wiping","accountId":"first"}');

    await manager.restoreSession();

    expect(await listStoredItems()).toEqual([]);
    expect(await services.tokenStorage.readValue('session')).toBeNull();
  });

  it('retries at the next launch a step that still threw when another account signed in', async () => {
    const deleteDatabase = jest
      .spyOn(services.databases, 'deleteDatabase')
      .mockRejectedValue(new Error('database is locked'));
    await manager.wipeSession('deleted');
    await manager.startSession({ ...AUTH, accountId: 'second' });
    await manager.suspendSession();
    deleteDatabase.mockRestore();

    await manager.restoreSession();

    await waitFor(async () => expect(await listStoredItems()).toEqual([]));
  });

  it('retries a step that threw before another account signs in', async () => {
    jest.spyOn(services.databases, 'deleteDatabase').mockRejectedValueOnce(new Error('database is locked'));
    await manager.wipeSession('signedOut');

    await manager.startSession({ ...AUTH, accountId: 'second' });

    expect(await listStoredItems()).toEqual([]);
  });
});
