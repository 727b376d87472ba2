import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { findRecord } from '@/database/record-tables';
import { createReminder } from '@test/factories/reminders';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { ReminderBanner } from './reminder-banner';
import { RemindersSection } from './reminders-section';
import { WorkoutReminderOffer } from './workout-reminder-offer';

async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function createStoreWithDueReminder() {
  const store = await createStore();
  await saveRecords(store, 'reminder', [createReminder({ time: '00:00' })]);
  return store;
}

beforeEach(() => AsyncStorage.clear());

it('adds a second reminder of a kind', async () => {
  await renderScreen(<RemindersSection />);

  await pressControl('button', 'Add reminder');
  await pressControl('radio', ':45');
  await pressControl('button', 'Save');

  expect(await screen.findByRole('switch', { name: /^Meal reminder at 12:45/ })).toBeChecked();
});

it('refuses a reminder without days', async () => {
  await renderScreen(<RemindersSection />);
  await pressControl('button', 'Workout');

  for (const day of ['Mon', 'Wed', 'Fri']) await pressControl('checkbox', day);
  await pressControl('button', 'Save and turn on');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one day');
});

it('prompts when reminders from another phone are shown on this one', async () => {
  const { services } = await renderScreen(<RemindersSection />, { store: await createStoreWithDueReminder() });

  await pressControl('button', 'Show on this phone');

  await waitForElementToBeRemoved(() => screen.queryByText('Show on this phone'));
  expect(services.reminderNotifier.promptCount).toBe(1);
});

it('offers exact alarms when Android denies them', async () => {
  const { services } = await renderScreen(<RemindersSection />);
  services.reminderNotifier.areExactAlarmsGranted = false;

  await pressControl('switch', /^Meal reminder/);
  await pressControl('button', 'Allow alarms');

  expect(services.reminderNotifier.openExactAlarmSettings).toHaveBeenCalled();
});

it('enables the workout reminder from the offer', async () => {
  const { store } = await renderScreen(<WorkoutReminderOffer />);

  await pressControl('button', 'Turn on reminder');

  await waitForElementToBeRemoved(() => screen.queryByText('Alerts on a locked screen'));
  expect(await findRecord(store.database, 'reminder', 'workout')).toMatchObject({ enabled: true });
});

it('shows a due reminder without permission', async () => {
  await renderScreen(<ReminderBanner />, { store: await createStoreWithDueReminder() });

  expect(await screen.findByText('Time for a meal')).toBeOnTheScreen();
});

it('hides a dismissed reminder', async () => {
  await renderScreen(<ReminderBanner />, { store: await createStoreWithDueReminder() });

  await pressControl('button', 'Dismiss');

  await waitFor(() => expect(screen.queryByText('Time for a meal')).not.toBeOnTheScreen());
});
