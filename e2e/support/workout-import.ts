import type { FileChooser } from '@playwright/test';
import type { Phone } from './phone';

export async function openImport(phone: Phone) {
  await phone.getButton('Settings').click();
  await phone.getButton(/From Strong, Hevy or FitNotes/).click();
}

export async function chooseCsvFile(phone: Phone, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(/^Choose (a CSV|another) file$/).click();
  await (await fileChooser).setFiles(file);
}
