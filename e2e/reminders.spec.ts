import { expect, test } from './support/fixtures';
import { enableMealReminder, getReminderSwitch } from './support/settings';

test('acceptance 11: a denied permission is not requested again', async ({ phone, member }) => {
  let promptCount = 0;
  phone.page.on('dialog', (prompt) => {
    promptCount += 1;
    return prompt.dismiss();
  });
  await phone.getButton('Settings').click();
  await getReminderSwitch(phone, 'Meal').click();
  await expect.poll(() => member.listRecords('deviceRegistration')).toMatchObject([{ permission: 'denied' }]);

  await getReminderSwitch(phone, 'Workout').click();

  await expect.poll(() => member.listRecords('reminder')).toMatchObject([{ enabled: true }, { enabled: true }]);
  await expect(phone.page.getByText('Notifications are off for this phone')).toBeVisible();
  expect(promptCount).toBe(1);
});

test('pressing a notification opens Today with the due reminder', async ({ phone }) => {
  await phone.openTab('Shop');
  await enableMealReminder(phone);
  await phone.page.clock.fastForward('09:05:00');

  await phone.page.evaluate(() => new BroadcastChannel('preview.notificationPress').postMessage('reminder-18:00'));

  await expect(phone.getHeading('Today')).toBeVisible();
  await expect(phone.page.getByText('Meal reminder · 18:00')).toBeVisible();
});

test('a reminder keeps its local time after the clocks go forward', async ({ phone }) => {
  await enableMealReminder(phone);
  await phone.page.clock.setSystemTime('2027-03-28T09:00:00+01:00');

  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect
    .poll(() => phone.page.evaluate(() => JSON.parse(localStorage['preview.reminder.reminder-18:00']).triggerAt))
    .toBe(Date.parse('2027-03-28T18:00:00+01:00'));
});
