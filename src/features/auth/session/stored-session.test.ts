import { createFakeServices } from '@test/fakes/fake-services';
import { findExpiredSession, writeStoredSession } from './stored-session';

it.each([
  [' First@example.com', 'first'],
  ['second@example.com', undefined],
])('resolves the email "%s" to the expired account %s', async (email, expectedAccountId) => {
  const { tokenStorage } = createFakeServices();
  const auth = { accountId: 'first', token: 'token', email: 'first@example.com' };
  await writeStoredSession(tokenStorage, { status: 'expired', ...auth });

  expect((await findExpiredSession(tokenStorage, email))?.accountId).toBe(expectedAccountId);
});
