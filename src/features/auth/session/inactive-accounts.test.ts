import { createFakeServices } from '@test/fakes/fake-services';
import { listInactiveAccounts, recordAccountSwitch } from './inactive-accounts';
import { writeStoredSession } from './stored-session';

it.each([
  ['second', [{ accountId: 'first', token: 'token' }]],
  ['first', []],
])(
  'lists, after the first account expired and the %s signed in, the inactive accounts %j',
  async (nextAccountId, expectedAccounts) => {
    const { tokenStorage } = createFakeServices();
    await writeStoredSession(tokenStorage, {
      status: 'expired',
      accountId: 'first',
      token: 'token',
      email: 'first@example.com',
    });

    await recordAccountSwitch(tokenStorage, nextAccountId);

    expect(await listInactiveAccounts(tokenStorage)).toEqual(expectedAccounts);
  }
);
