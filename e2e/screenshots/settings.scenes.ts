import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { addPantryItem, openPantry } from '../support/pantry';
import { addPasskey, getReminderSwitch, openSetting } from '../support/settings';
import { captureState } from './support/capture';
import { scrollToElement } from './support/states';

const ROW_TITLES_BY_SHEET = { diet: 'Diet', units: 'Units', 'week-start': 'Week starts', 'day-start': 'Day starts' };

test('Settings', async ({ phone }) => {
  await phone.getButton('Settings').click();
  await captureState(phone, 'settings/start');

  await scrollToElement(phone.getHeading('Training'));
  await captureState(phone, 'settings/middle');

  await scrollToElement(phone.getButton('Sign out'));
  await captureState(phone, 'settings/end');
});

test('the preference sheets', async ({ phone }) => {
  await phone.getButton('Settings').click();
  for (const [sheetName, rowTitle] of Object.entries(ROW_TITLES_BY_SHEET)) {
    await phone.getButton(new RegExp(`^${rowTitle}`)).click();
    await captureState(phone, `settings/${sheetName}`);
    await phone.getButton('Close').click();
  }
});

test('Settings offline, with notifications denied', async ({ phone }) => {
  await phone.goOffline();
  await phone.getButton('Settings').click();
  await getReminderSwitch(phone, 'Meal').click();
  await phone.getButton('Retry').waitFor();
  await captureState(phone, 'settings/offline');

  await phone.getButton('Sign out').click();
  await phone.getButton('Sign out anyway').waitFor();
  await captureState(phone, 'settings/sign-out-warning');
});

test('a record that the server rejects', async ({ phone }) => {
  await phone.page.route(`${API_URL}/sync`, (route) =>
    route.continue({ postData: route.request().postData()?.replace('"qty":2', '"qty":-2') })
  );
  await openPantry(phone);
  await addPantryItem(phone, 'onion', '2');
  await openSetting(phone, '1 item only on this phone');
  await captureState(phone, 'settings/rejected-records');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('the reminder sheet', async ({ phone }) => {
    await openSetting(phone, 'Add reminder');
    await captureState(phone, 'settings/reminder');
  });
});

test('the feedback sheet', async ({ phone }) => {
  await openSetting(phone, 'Send feedback');
  await phone.getButton('Send').click();
  await captureState(phone, 'settings/feedback-invalid');
});

test('the password sheet', async ({ phone }) => {
  await openSetting(phone, 'Change password');
  await phone.getButton('Save').click();
  await captureState(phone, 'account/password-invalid');
});

test('passkeys', async ({ phone }) => {
  await addPasskey(phone);
  await captureState(phone, 'account/passkeys');

  await phone.getButton(/^Remove /).click();
  await phone.getButton('Remove').click();
  await phone.getHeading('No passkeys yet').waitFor();
  await captureState(phone, 'account/passkeys-empty');
});

test('passkeys when requests time out', async ({ phone }) => {
  await phone.suspendRequests();
  await openSetting(phone, 'Passkeys');
  await captureState(phone, 'account/passkeys-loading');

  await phone.getHeading('Offline – try again later').waitFor();
  await captureState(phone, 'account/passkeys-offline');
});

test('account deletion', async ({ phone }) => {
  await openSetting(phone, 'Delete account');
  await phone.getButton('Delete my account').click();
  await captureState(phone, 'account/delete-invalid');

  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Create account').waitFor();
  await captureState(phone, 'account/deleted');
});
