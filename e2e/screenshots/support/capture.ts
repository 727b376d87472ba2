import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { auditPage } from './audit';
import type { Phone } from '../../support/phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const DEFAULT_SIZE = { width: 390, height: 844 };
const SIZES = [{ width: 320, height: 568 }, { width: 430, height: 932 }, DEFAULT_SIZE];
const LARGE_TEXT_SCALE = 1.3;
// Reanimated drives its animations from JavaScript, so Playwright cannot wait for them.
const ANIMATION_DURATION_MS = 450;

type CaptureOptions = {
  /** Matches the faults that the scene accepts. Give the reason in a comment. */
  allowedFaults?: RegExp;
};

function saveScreenshot(page: Page, fileName: string) {
  return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`), animations: 'disabled' });
}

/** A click on a sheet that is still sliding in makes Playwright scroll the sheet's container, which displaces it. */
function resetSheetOffsets() {
  for (const element of document.querySelectorAll('[role=dialog], :has([role=dialog])')) element.scrollTop = 0;
}

async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  // Media query listeners run in the next frame, before its resize observers. The test clock fakes animation frames.
  await page.evaluate(() => new Promise<void>((resolve) => new ResizeObserver(() => resolve()).observe(document.body)));
}

async function listFaults(page: Page) {
  // The audit finds backgrounds by hit testing, which would skip a layer that ignores touches, such as a sheet's.
  const styleElement = await page.addStyleTag({ content: 'body * { pointer-events: auto !important; }' });
  const faults = await page.evaluate(auditPage);
  await styleElement.evaluate((element: Element) => element.remove());
  return faults;
}

/** Stands in for large system text. Unlike a phone, it ignores `maxFontSizeMultiplier` and leaves `fontScale` at 1. */
async function captureLargeText(page: Page, name: string) {
  const rules = await page.evaluate((scale) => {
    return [...document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea')].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
  }, LARGE_TEXT_SCALE);
  const styleElement = await page.addStyleTag({ content: `/* Large text */ ${rules.join('\n')}` });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await saveScreenshot(page, `${name}.large-text`);
  await styleElement.evaluate((element: Element) => element.remove());
}

/**
 * Saves the current state as `screenshots/<name>.<width>-<theme>.png` and `<name>.large-text.png`. Audit faults fail
 * the scene when it ends. The phone is left at its default size, in the light theme.
 */
export async function captureState({ page }: Phone, name: string, { allowedFaults }: CaptureOptions = {}) {
  const faults = new Set<string>();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.evaluate(resetSheetOffsets);
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await saveScreenshot(page, `${name}.${size.width}-${colorScheme}`);
      for (const fault of await listFaults(page)) faults.add(fault);
    }
  }
  await captureLargeText(page, name);

  const unexpectedFaults = [...faults].filter((fault) => !allowedFaults?.test(fault));
  expect.soft(unexpectedFaults, `audit of ${name}`).toEqual([]);
}
