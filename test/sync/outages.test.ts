import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'remeda';
import { getErrorCode } from '@/api/errors';
import { isPhotoStored } from '@/api/media';
import { findRecord } from '@/database/record-tables';
import { writeRecords } from '@/database/record-writer';
import { LOCAL_PHOTOS } from '@/features/photos/pending-photos';
import { uploadQueuedPhotos } from '@/features/photos/photo-uploads';
import { createPantryItem, createRecipe } from '@test/factories/meals';
import { createSetEntry } from '@test/factories/training';
import { saveRecords } from '@test/sqlite';
import { createAccount, createClient, logInAgain, type Login } from './accounts';
import { Deployment } from './deployment';
import { closePhones, createPhone, readRows, readRowsAfterSync, syncPhones, type Phone } from './phone';
import { waitUntil } from './wait-until';

const PHOTO_PATH = join(__dirname, '../../server/content/covers/shakshuka.webp');

const deployment = new Deployment();

beforeAll(() => deployment.install());

afterAll(async () => {
  await closePhones();
  await deployment.remove();
});

async function createMemberPhone(): Promise<Phone> {
  return createPhone(await createAccount(deployment.apiUrl));
}

async function syncPantryItem(phone: Phone, id: string, qty: number): Promise<void> {
  await saveRecords(phone.store, 'pantryItem', [createPantryItem({ id, qty })]);
  await syncPhones([phone]);
}

/** Returns the quantities by id on each of `phones`, and last on a new phone. */
async function readPantriesAfterSync(phones: Phone[]) {
  return (await readRowsAfterSync(phones)).map((rows) => {
    const items = rows.filter(({ type, record }) => type === 'pantryItem' && record);
    return Object.fromEntries(items.map(({ id, record }) => [id, record.qty]));
  });
}

function fetchErrorCode(login: Login) {
  return createClient(login).get('/me').catch(getErrorCode);
}

function uploadPhotos({ store, engine, login }: Phone) {
  const form = new FormData();
  form.append('file', new Blob([readFileSync(PHOTO_PATH)]), 'photo');
  const files = { createPhotoForm: async () => form };
  return uploadQueuedPhotos({
    store,
    apiClient: createClient(login),
    syncEngine: engine,
    files,
    onRejected: jest.fn(),
  });
}

describe('a crash in the middle of a push', () => {
  async function crashApi(): Promise<void> {
    await deployment.killApi();
    await deployment.startApi();
  }

  function crashPostgres(): void {
    deployment.cluster.crash();
    deployment.cluster.start();
  }

  it.each([
    ['the API', crashApi],
    ['PostgreSQL', crashPostgres],
  ])('loses no record when %s is killed', async (_processName, crashProcess) => {
    const phone = await createMemberPhone();
    await syncPhones([phone]);
    // The first request commits 500 pantry items. The second has written the other 100 when it blocks on the sets.
    await saveRecords(
      phone.store,
      'pantryItem',
      range(0, 600).map(() => createPantryItem())
    );
    await saveRecords(
      phone.store,
      'setEntry',
      range(0, 100).map(() => createSetEntry())
    );
    const expectedRows = (await readRows(phone)).map((row) => ({ ...row, status: 'synced' }));
    const unlockTable = await deployment.cluster.lockTable(deployment.databaseUrl, 'set_entries');
    const interruptedSync = phone.engine.syncNow();
    await waitUntil(async () => deployment.cluster.hasBlockedTransaction());

    await crashProcess();
    unlockTable();

    expect(await interruptedSync).toBe(false);
    expect(await readRowsAfterSync([phone])).toEqual([expectedRows, expectedRows]);
  });
});

describe('restoring an older backup by the documented procedure', () => {
  // A restore takes seconds, so the tests share one, each with its own account.
  let editingPhone: Phone;
  let stalePhone: Phone;
  let photoPhone: Phone;
  let newTokenPhone: Phone;
  let newAccountPhone: Phone;
  let deletedLogin: Login;
  let newerDeletedLogin: Login;

  async function writeBeforeBackup(): Promise<void> {
    editingPhone = await createMemberPhone();
    for (const id of ['unchanged', 'edited', 'deleted']) await syncPantryItem(editingPhone, id, 1);
    stalePhone = await createPhone(editingPhone.login);
    await syncPhones([stalePhone]);

    photoPhone = await createMemberPhone();
    newTokenPhone = await createMemberPhone();
    deletedLogin = await createAccount(deployment.apiUrl);
  }

  async function writeAfterBackup(): Promise<void> {
    await writeRecords(editingPhone.store, (writer) => writer.deleteRecords('pantryItem', ['deleted']));
    await syncPantryItem(editingPhone, 'edited', 2);
    await syncPantryItem(editingPhone, 'added', 3);

    await writeRecords(photoPhone.store, async (writer) => {
      await writer.saveRecord('ownRecipe', createRecipe({ id: 'soup', ownerId: photoPhone.login.accountId }));
      await writer.saveLocalValue(LOCAL_PHOTOS, [
        { recipeId: 'soup', fileName: 'photo', status: 'queued', replacedUrl: null },
      ]);
    });
    await uploadPhotos(photoPhone);

    newTokenPhone.login = await logInAgain(newTokenPhone.login);
    await syncPantryItem(newTokenPhone, 'added', 3);

    newAccountPhone = await createMemberPhone();
    await syncPantryItem(newAccountPhone, 'added', 3);

    newerDeletedLogin = await logInAgain(deletedLogin);
    await createClient(deletedLogin).delete('/me');
  }

  beforeAll(async () => {
    await writeBeforeBackup();
    deployment.createBackup();
    await writeAfterBackup();
    await deployment.restoreBackup();
  });

  it('brings back every change made since the backup', async () => {
    // These writes take the account's counter past the cursor of editingPhone, which only the epoch then invalidates.
    for (const qty of range(0, 5)) await syncPantryItem(stalePhone, 'afterRestore', qty);

    const pantries = await readPantriesAfterSync([stalePhone, editingPhone]);

    const expectedPantry = { unchanged: 1, edited: 2, added: 3, afterRestore: 4 };
    expect(pantries).toEqual([expectedPantry, expectedPantry, expectedPantry]);
  });

  it('brings back a photo that is newer than the backup', async () => {
    const { imageUrl } = await findRecord(photoPhone.store.database, 'ownRecipe', 'soup');

    await syncPhones([photoPhone]);
    await uploadPhotos(photoPhone);

    expect(await isPhotoStored(createClient(photoPhone.login), imageUrl)).toBe(true);
  });

  it('does not tell a phone with a newer token or account to wipe itself', async () => {
    const errorCodes = await Promise.all([newTokenPhone.login, newAccountPhone.login].map(fetchErrorCode));

    expect(errorCodes).toEqual(['invalid_token', 'invalid_token']);
  });

  it('brings back the records of a newer token once its phone signs in again', async () => {
    newTokenPhone.login = await logInAgain(newTokenPhone.login);

    expect(await readPantriesAfterSync([newTokenPhone])).toEqual([{ added: 3 }, { added: 3 }]);
  });

  it('brings back the records of a newer account once its phone signs up again', async () => {
    const { email, accountId, token } = newAccountPhone.login;

    newAccountPhone.login = await createAccount(deployment.apiUrl, { email, previousToken: token });

    expect(newAccountPhone.login.accountId).toBe(accountId);
    expect(await readPantriesAfterSync([newAccountPhone])).toEqual([{ added: 3 }, { added: 3 }]);
  });

  it('does not bring back a deleted account', async () => {
    expect(await logInAgain(deletedLogin).catch(getErrorCode)).toBe('invalid_credentials');
  });

  it('tells every phone of a deleted account to wipe itself', async () => {
    const errorCodes = await Promise.all([deletedLogin, newerDeletedLogin].map(fetchErrorCode));

    expect(errorCodes).toEqual(['account_deleted', 'account_deleted']);
  });
});
