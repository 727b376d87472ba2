import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './environment';
import { Member } from './member';
import { Phone } from './phone';

type Fixtures = {
  member: Member;
  /** Creates a phone that has not opened the app yet. */
  createPhone: () => Promise<Phone>;
  /** A phone on Today, signed in as `member`. */
  phone: Phone;
};

function isForeignUrl(url: string) {
  return url.startsWith('http') && ![API_URL, PREVIEW_URL].includes(new URL(url).origin);
}

export const test = baseTest.extend<Fixtures>({
  member: async ({}, provide) => provide(await Member.signUp()),

  // Every test also proves that the app throws nothing uncaught and contacts no host but our own.
  createPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const requestedUrls: string[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('request', (request) => requestedUrls.push(request.url()));
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      return Phone.create(context);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(requestedUrls.filter(isForeignUrl)).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },

  phone: async ({ createPhone, member }, provide) => {
    const phone = await createPhone();
    await phone.signIn(member);
    await provide(phone);
  },
});

export { expect };
