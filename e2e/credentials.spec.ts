import { expect, test } from './support/fixtures';
import { waitForResetCode } from './support/mail';
import { PASSWORD } from './support/member';
import type { Phone } from './support/phone';
import { addPasskey, openSetting } from './support/settings';

const NEW_PASSWORD = 'another long password';

async function leavePasskeysAndSignOut(phone: Phone) {
  await phone.getButton('Back').click();
  await phone.getButton('Sign out').click();
}

test('a passkey signs in without an email', async ({ phone }) => {
  await addPasskey(phone);
  await leavePasskeysAndSignOut(phone);

  await phone.getButton('Sign in with a passkey').click();

  await expect(phone.getHeading('Today')).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ phone }) => {
  await addPasskey(phone);
  await phone.getButton(/^Remove /).click();
  await phone.getButton('Remove').click();
  await expect(phone.getHeading('No passkeys yet')).toBeVisible();
  await leavePasskeysAndSignOut(phone);

  await phone.getButton('Sign in with a passkey').click();

  await expect(phone.page.getByRole('alert')).toContainText('That passkey was removed');
});

test('an emailed code resets a forgotten password and signs in', async ({ createPhone, member }) => {
  const phone = await createPhone();
  await phone.page.goto('/sign-in');
  await phone.getField('Email').fill(member.auth.email);
  await phone.getButton('Forgot your password?').click();
  await phone.getButton('Send code').click();

  await phone.getField('Code').fill(await waitForResetCode(member.auth.email));
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save and sign in').click();

  await expect(phone.getHeading('Today')).toBeVisible();
});

test('a changed password signs in', async ({ phone, member }) => {
  await openSetting(phone, 'Change password');
  await phone.getField('Current password').fill(PASSWORD);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save').click();
  await phone.getButton('Sign out').click();

  await phone.getButton('Sign in with email').click();
  await phone.submitCredentials(member.auth.email, NEW_PASSWORD);

  await expect(phone.getHeading('Today')).toBeVisible();
});
