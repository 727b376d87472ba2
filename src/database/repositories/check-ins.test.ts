import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import type { CheckInValues } from '@/domain/check-in/measures';
import { createStore } from '@test/sqlite';
import { addWaterGlass, findCheckIn, saveCheckIn } from './check-ins';

const DATE = '2027-01-12';
let store: Store;

function saveValues(values: Partial<CheckInValues>) {
  return writeRecords(store, (writer) => saveCheckIn(writer, DATE, values));
}

function addGlass() {
  return writeRecords(store, (writer) => addWaterGlass(writer, DATE));
}

beforeEach(async () => {
  store = await createStore();
});

it('keeps the other values when one is saved', async () => {
  await saveValues({ mood: 4 });
  await saveValues({ energy: 2 });

  expect(await findCheckIn(store.database, DATE)).toMatchObject({ mood: 4, energy: 2, soreness: null });
});

it('stores 0 hours of sleep as a value', async () => {
  await saveValues({ sleepHours: 0 });

  expect(await findCheckIn(store.database, DATE)).toMatchObject({ sleepHours: 0 });
});

it('deletes the check-in when its last value is cleared', async () => {
  await saveValues({ mood: 4 });
  await saveValues({ mood: null });

  expect(await findCheckIn(store.database, DATE)).toBeNull();
});

it('counts each of several concurrent glasses', async () => {
  await Promise.all([addGlass(), addGlass(), addGlass()]);

  expect(await findCheckIn(store.database, DATE)).toMatchObject({ waterGlasses: 3 });
});

it('stops counting at 20 glasses', async () => {
  await saveValues({ waterGlasses: 20 });
  await addGlass();

  expect(await findCheckIn(store.database, DATE)).toMatchObject({ waterGlasses: 20 });
});
