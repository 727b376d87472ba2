import { writeFile } from 'node:fs/promises';
import type { FileChooser } from '@playwright/test';
import { getCsvFixturePath } from '@test/workout-csv';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { chooseCsvFile, openImport } from './support/workout-import';

async function chooseFile(phone: Phone, file: Parameters<FileChooser['setFiles']>[0]) {
  await openImport(phone);
  await chooseCsvFile(phone, file);
}

async function confirmImport(phone: Phone) {
  await phone.getButton('Import 2 workouts').click();
  await expect(phone.getHeading('2 workouts imported')).toBeVisible();
}

test('the preview names a row that is left out', async ({ phone }) => {
  await chooseFile(phone, getCsvFixturePath('strong'));
  await expect(phone.page.getByRole('region', { name: '1 row left out' })).toContainText('Row 7 · Jump Rope');
});

test('a Strong export is charted in the chosen unit', async ({ phone }) => {
  await chooseFile(phone, getCsvFixturePath('strong'));

  await phone.page.getByRole('radio', { name: 'lb' }).click();
  await expect(phone.getButton('Import 2 workouts')).not.toHaveAttribute('aria-busy', 'true');
  await confirmImport(phone);
  await phone.getButton('See your progress').click();

  await expect(phone.page.getByRole('region', { name: 'Best set' })).toContainText('37.42 kg × 5');
});

test('Undo removes an import from the server too', async ({ phone, member }) => {
  await chooseFile(phone, getCsvFixturePath('fitnotes'));
  await confirmImport(phone);
  await expect.poll(() => member.listRecords('setEntry')).toHaveLength(4);

  await phone.getButton('Undo import').click();

  await expect.poll(() => member.listRecords('setEntry')).toEqual([]);
});

test('the same file on an offline phone adds nothing and keeps an edit', async ({ phone, member, createPhone }) => {
  const offlinePhone = await createPhone();
  await offlinePhone.signIn(member);
  await offlinePhone.goOffline();
  await chooseFile(phone, getCsvFixturePath('hevy'));
  await confirmImport(phone);
  await expect.poll(() => member.listRecords('setEntry')).toHaveLength(4);
  const [benchSet] = (await member.listRecords('setEntry')).filter((set) => set.weightKg === 62.5);
  await member.saveRecords('setEntry', [{ ...benchSet, weightKg: 65 }]);

  await chooseFile(offlinePhone, getCsvFixturePath('hevy'));
  await confirmImport(offlinePhone);
  await offlinePhone.goOnline();
  await offlinePhone.getButton('See your progress').click();

  await expect(offlinePhone.page.getByRole('region', { name: 'Best set' })).toContainText('65 kg × 6');
  expect(await member.listRecords('setEntry')).toHaveLength(4);
});

test('a file over 25 MB is refused with a message', async ({ phone }, testInfo) => {
  // Playwright copies a buffer into the page, which takes seconds at this size. A path is passed as it is.
  const filePath = testInfo.outputPath('large.csv');
  await writeFile(filePath, Buffer.alloc(25 * 1024 * 1024 + 1));

  await chooseFile(phone, filePath);

  await expect(phone.page.getByRole('alert')).toContainText('This file is over 25 MB');
});
