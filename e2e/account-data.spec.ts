import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { Member, PASSWORD } from './support/member';
import { addPantryItem, openPantry } from './support/pantry';
import type { Phone } from './support/phone';
import { enableMealReminder, openSetting } from './support/settings';
import { findStoredValues, readStorage } from './support/storage';

async function deleteAccountInSettings(phone: Phone) {
  await phone.getButton('Delete account').click();
  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete my account').click();
  await expect(phone.page.getByText('Your account is deleted')).toBeVisible();
}

async function expectDatabaseCount(phone: Phone, expectedCount: number) {
  // A read throws when SQLite writes the file at the same moment, and toPass retries that too.
  await expect(async () => expect((await readStorage(phone)).databaseCount).toBe(expectedCount)).toPass();
}

test('acceptance 12: a deleted account cannot sign in and leaves no local data', async ({ phone, member }) => {
  const personalValues = [member.auth.email, member.auth.accountId, 'quince paste'];
  await openPantry(phone);
  await addPantryItem(phone, 'quince paste');
  await enableMealReminder(phone);
  await phone.page.evaluate(
    async (cacheName) => (await caches.open(cacheName)).put('/photo.jpg', new Response('JPEG')),
    `preview.photos.${member.auth.accountId}`
  );
  await expect(async () => expect(await findStoredValues(phone, personalValues)).toEqual(personalValues)).toPass();

  await deleteAccountInSettings(phone);
  await phone.getButton('Sign in with email').click();
  await phone.submitCredentials(member.auth.email);

  await expect(phone.page.getByRole('alert')).toHaveText('That email and password do not match.');
  expect(await findStoredValues(phone, personalValues)).toEqual([]);
  expect(await readStorage(phone)).toMatchObject({
    databaseCount: 0,
    cacheNames: [],
    indexedDatabases: [],
    // The device-level flag, and two settings of the preview's simulated system
    nonCatalogKeys: ['hasRequestedPermission', 'preview.apiUrl', 'preview.notificationPermission'],
  });
});

test('a second phone wipes itself after the account is deleted on the first', async ({
  phone,
  createPhone,
  member,
}) => {
  const secondPhone = await createPhone();
  await secondPhone.signIn(member);
  await expectDatabaseCount(secondPhone, 1);

  await phone.getButton('Settings').click();
  await deleteAccountInSettings(phone);

  await expect(secondPhone.page.getByText('Your account is deleted')).toBeVisible();
  await expectDatabaseCount(secondPhone, 0);
});

test('a phone whose token was revoked before the deletion wipes itself at launch', async ({ phone, member }) => {
  await member.client.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another long password' });
  await phone.restartApp();
  await expect(phone.page.getByText('Please sign in again')).toBeVisible();
  await expectDatabaseCount(phone, 1);

  await member.client.delete('/me');
  await phone.restartApp();

  await expectDatabaseCount(phone, 0);
});

test('a deleted account is wiped although another has signed in on its phone', async ({ phone, member }) => {
  await member.client.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another long password' });
  await phone.restartApp();
  await expect(phone.page.getByText('Please sign in again')).toBeVisible();
  await phone.signIn(await Member.signUp());
  await expectDatabaseCount(phone, 2);

  await member.client.delete('/me');
  await phone.restartApp();

  await expect(phone.getHeading('Today')).toBeVisible();
  await expectDatabaseCount(phone, 1);
});

test('the export contains a change that had not synced yet', async ({ phone }) => {
  await phone.goOffline();
  await openPantry(phone);
  await addPantryItem(phone, 'onion', '2');
  await phone.getButton('Settings').click();
  await phone.page.unrouteAll();

  const downloadEvent = phone.page.waitForEvent('download');
  await phone.getButton(/^Export data/).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('evenweek-2027-01-12.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    formatVersion: 1,
    pantryItem: [{ name: 'onion', qty: 2 }],
  });
});

test('feedback written offline is sent after a restart and a reconnect', async ({ phone, member }) => {
  await phone.goOffline();
  await openSetting(phone, 'Send feedback');
  await phone.getField('What would make your week easier?').fill('A widget, please');
  await phone.getButton('Send').click();
  await expect(phone.page.getByText('1 message waiting to send')).toBeVisible();

  await phone.restartApp();
  await phone.goOnline();

  await expect
    .poll(async () => (await member.client.get('/export')).data.feedback)
    .toMatchObject([{ text: 'A widget, please' }]);
});
