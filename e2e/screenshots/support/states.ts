import type { Locator } from '@playwright/test';
import { uploadDemoRecords } from '../../../dev/demo/upload-demo-records';
import type { Member } from '../../support/member';
import { START_DATE, type Phone } from '../../support/phone';

/** Fills the account of `member` with the demo records, and returns them by type. Call it before signing in. */
export function saveDemoRecords(member: Member) {
  return uploadDemoRecords(member.client, START_DATE);
}

/** Leaves every later SQLite call pending until the app restarts, so the next screen to open shows its skeleton. */
export async function suspendDatabase({ page }: Phone) {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

/** Relaunches without the cached catalog. Call `phone.goOffline()` or `phone.suspendRequests()` first. */
export async function restartWithoutCatalog(phone: Phone) {
  await phone.page.addInitScript(() => {
    const catalogKeys = Object.keys(localStorage).filter((key) => key.startsWith('catalog.'));
    for (const key of catalogKeys) localStorage.removeItem(key);
  });
  await phone.restartApp();
}

/** Scrolls `locator` to the top of its list, to capture the next part of a long screen. */
export function scrollToElement(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}
