import type { Phone } from './phone';

/** Opens Settings and presses the row whose name starts with `title`. */
export async function openSetting(phone: Phone, title: string) {
  await phone.getButton('Settings').click();
  await phone.getButton(new RegExp(`^${title}`)).click();
}

export function getReminderSwitch(phone: Phone, kindLabel: string) {
  return phone.page.getByRole('switch', { name: `${kindLabel} reminder` });
}

/** Turns on the daily meal reminder at 18:00, allows notifications, and stays in Settings. */
export async function enableMealReminder(phone: Phone) {
  phone.page.once('dialog', (prompt) => prompt.accept());
  await phone.getButton('Settings').click();
  await getReminderSwitch(phone, 'Meal').click();
  await phone.page.waitForFunction(() => 'preview.reminder.reminder-18:00' in localStorage);
}

/** Adds a passkey to Chromium's virtual authenticator, and stays on the list of passkeys. */
export async function addPasskey(phone: Phone) {
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await openSetting(phone, 'Passkeys');
  await phone.getButton('Add a passkey').click();
  await phone.page.getByText('Not used yet').waitFor();
}
