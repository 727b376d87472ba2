import { createPantryItem } from '@test/factories/meals';
import { expect, test } from './support/fixtures';
import { createEmail, type Member } from './support/member';
import { addPantryItem, openPantry } from './support/pantry';
import type { Phone } from './support/phone';

function readStoredSession(phone: Phone) {
  return phone.page.evaluate(() => JSON.parse(localStorage['preview.session'] ?? 'null'));
}

async function revokeToken(phone: Phone, member: Member) {
  const { token } = await readStoredSession(phone);
  await member.client.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

test('sign-up leads through setup to Today', async ({ createPhone }) => {
  const phone = await createPhone();
  await phone.page.goto('/');
  await phone.getButton('Create account').click();
  await phone.submitCredentials(createEmail());

  await expect(phone.page.getByText('wellness planning, not medical advice')).toBeVisible();
  await phone.getButton('Skip').click();

  await expect(phone.getHeading('Today')).toBeVisible();
});

test('a short password gets an inline message and the focus', async ({ createPhone }) => {
  const phone = await createPhone();
  await phone.page.goto('/sign-up');
  await phone.getField('Email').fill(createEmail());
  await phone.getField('Password').fill('short');

  await phone.getButton('Create account').click();

  await expect(phone.page.getByRole('alert')).toHaveText('Use at least 8 characters');
  await expect(phone.getField('Password')).toBeFocused();
});

test('sign-in without a connection shows the offline message', async ({ createPhone, member }) => {
  const phone = await createPhone();
  await phone.page.goto('/sign-in');
  await phone.goOffline();

  await phone.submitCredentials(member.auth.email);

  await expect(phone.page.getByRole('alert')).toHaveText('Offline – try again later');
});

test('changes made before a 401 reach the server after the next sign-in', async ({ phone, member }) => {
  await phone.goOffline();
  await openPantry(phone);
  await addPantryItem(phone, 'onion', '2');
  await revokeToken(phone, member);

  await phone.goOnline();
  await phone.getButton('Sign in with email').click();
  await phone.submitCredentials(member.auth.email);

  await expect.poll(() => member.listRecords('pantryItem')).toMatchObject([{ name: 'onion', qty: 2 }]);
});

test('sign-out warns about changes that are only on this phone', async ({ phone }) => {
  await phone.goOffline();
  await openPantry(phone);
  await addPantryItem(phone, 'onion', '2');

  await phone.getButton('Settings').click();
  await phone.getButton('Sign out').click();

  await expect(phone.sheet).toContainText('1 change is only on this phone');
});

test('sign-out wipes the phone although its token has been revoked', async ({ phone, member }) => {
  await phone.getButton('Settings').click();
  await phone.page.getByText('Up to date').waitFor();
  await phone.suspendRequests();
  await revokeToken(phone, member);

  await phone.getButton('Sign out').click();
  await phone.goOnline();

  // The stored session is the last thing that a wipe removes.
  await expect.poll(() => readStoredSession(phone)).toBeNull();
});

test('records return from the server after sign-out and sign-in', async ({ phone, member }) => {
  await member.saveRecords('pantryItem', [createPantryItem({ name: 'onion', qty: 3 })]);
  await phone.getButton('Settings').click();
  await phone.getButton('Sign out').click();

  await phone.getButton('Sign in with email').click();
  await phone.submitCredentials(member.auth.email);
  await openPantry(phone);

  await expect(phone.getButton('Onion 3')).toBeVisible();
});
