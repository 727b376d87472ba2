import { getCsvFixturePath } from '@test/workout-csv';
import { test } from '../support/fixtures';
import { chooseCsvFile, openImport } from '../support/workout-import';
import { captureState } from './support/capture';
import { suspendDatabase } from './support/states';

function createCsvFile(text: string) {
  return { name: 'workouts.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

test('importing workouts', async ({ phone }) => {
  await openImport(phone);
  await captureState(phone, 'workout-import/start');

  await chooseCsvFile(phone, createCsvFile('2026-03-02,Deadlift,100,5'));
  await phone.page.getByRole('alert').waitFor();
  await captureState(phone, 'workout-import/invalid');

  await chooseCsvFile(phone, createCsvFile('Date,Exercise,Weight,Reps\n02/03/2026,Deadlift,100,5'));
  await phone.getHeading('Which comes first?').waitFor();
  await captureState(phone, 'workout-import/date-order');

  await chooseCsvFile(phone, getCsvFixturePath('strong'));
  await phone.getButton('Import 2 workouts').waitFor();
  await captureState(phone, 'workout-import/preview');

  await phone.getButton('Import 2 workouts').click();
  await phone.getHeading('2 workouts imported').waitFor();
  await captureState(phone, 'workout-import/finished');
});

test('an import in progress', async ({ phone }) => {
  await openImport(phone);
  await chooseCsvFile(phone, getCsvFixturePath('strong'));
  await phone.getButton('Import 2 workouts').waitFor();
  await suspendDatabase(phone);
  await phone.getButton('Import 2 workouts').click();
  await captureState(phone, 'workout-import/progress');
});
