import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { saveDemoRecords, suspendDatabase } from './support/states';

test('Today with a planned day', async ({ createPhone, member }) => {
  await saveDemoRecords(member);
  const phone = await createPhone();
  await phone.signIn(member);
  await captureState(phone, 'today/filled');

  await suspendDatabase(phone);
  await phone.getButton('Settings').click();
  await captureState(phone, 'settings/loading');
});
