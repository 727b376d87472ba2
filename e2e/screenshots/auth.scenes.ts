import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createEmail } from '../support/member';
import { captureState } from './support/capture';

test('sign-up and setup', async ({ createPhone }) => {
  const phone = await createPhone();
  await phone.page.goto('/');
  await phone.getButton('Create account').waitFor();
  await captureState(phone, 'auth/welcome');

  await phone.getButton('Create account').click();
  await phone.submitCredentials('sam', 'short');
  await captureState(phone, 'auth/sign-up-invalid');

  await phone.submitCredentials(createEmail());
  await phone.getButton('Continue').waitFor();
  await captureState(phone, 'auth/setup');
});

test('sign-in and password reset', async ({ createPhone }) => {
  const phone = await createPhone();
  await phone.page.goto('/sign-in');
  await phone.goOffline();
  await phone.submitCredentials(createEmail());
  await captureState(phone, 'auth/sign-in-offline');

  await phone.goOnline();
  await phone.getButton('Forgot your password?').click();
  await captureState(phone, 'auth/reset-email');

  await phone.getButton('Send code').click();
  await phone.getField('Code').waitFor();
  await captureState(phone, 'auth/reset-code');
});

test('the first pull', async ({ createPhone, member }) => {
  const phone = await createPhone();
  await phone.page.route(`${API_URL}/sync`, () => undefined);
  await phone.page.goto('/sign-in');
  await phone.submitCredentials(member.auth.email);
  await phone.getHeading('Getting your week ready').waitFor();
  await captureState(phone, 'auth/first-pull');

  await phone.goOffline();
  await phone.getButton('Retry').waitFor();
  await captureState(phone, 'auth/first-pull-offline');
});

test('an unknown link', async ({ phone }) => {
  await phone.page.goto('/unknown');
  await phone.getButton('Open Today').waitFor();
  await captureState(phone, 'shell/not-found');
});

test('the error screen', async ({ phone }) => {
  // SQLite cannot open without its worker.
  await phone.page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await phone.restartApp();
  await phone.getButton('Try again').waitFor();
  await captureState(phone, 'shell/error');
});
