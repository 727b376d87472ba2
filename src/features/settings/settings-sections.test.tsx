import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findRecord } from '@/database/record-tables';
import { saveVersions } from '@/database/record-versions';
import { findProfile } from '@/database/repositories/profiles';
import type { Store } from '@/database/store';
import { createPantryItem, createShoppingItem } from '@test/factories/meals';
import { createProfile } from '@test/factories/profile';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { SyncCard } from './sync-card';
import { TrainingPreferences } from './training-preferences';
import { UnitAndTimePreferences } from './unit-and-time-preferences';

let store: Store;

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'profile', [createProfile()]);
});

it('stores a longer rest', async () => {
  await renderScreen(<TrainingPreferences />, { store });

  fireEvent.press(screen.getByRole('button', { name: 'Rest timer' }));
  fireEvent.press(screen.getByRole('button', { name: 'Increase rest' }));

  await waitFor(async () => expect(await findProfile(store.database)).toMatchObject({ restDurationSec: 105 }));
});

it('moves shopping items with the week start', async () => {
  await saveRecords(store, 'shoppingItem', [createShoppingItem({ id: 'soap', weekStart: '2027-01-11' })]);
  await renderScreen(<UnitAndTimePreferences />, { store });

  fireEvent.press(screen.getByRole('button', { name: 'Week starts on' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Sunday' }));

  await waitFor(async () =>
    expect(await findRecord(store.database, 'shoppingItem', 'soap')).toMatchObject({ weekStart: '2027-01-10' })
  );
});

it('names a record that the server rejected', async () => {
  await saveRecords(store, 'pantryItem', [createPantryItem({ id: 'onion', name: 'onion' })]);
  await saveVersions(store.database, [
    { type: 'pantryItem', id: 'onion', updatedAt: 1, status: 'rejected', rejectionReason: 'qty is too large' },
  ]);
  await renderScreen(<SyncCard />, { store });

  fireEvent.press(await screen.findByRole('button', { name: '1 item only on this phone' }));

  expect(await screen.findByText('Onion')).toBeOnTheScreen();
});
