import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Text } from 'react-native';
import * as rootLayout from '@/app/_layout';
import { listPantryItems } from '@/database/repositories/pantry-items';
import { openAccountStore } from '@/features/auth/session/account-storage';
import { createSessionManager } from '@/features/auth/session/session-manager';
import { ServicesContext } from '@/services/services-context';
import { createPantryItem } from '@test/factories/meals';
import { createFakeServices } from '@test/fakes/fake-services';
import { saveRecords } from '@test/sqlite';

const pantryItem = createPantryItem();
const MemberScreen = jest.fn();
const modulesByPath = {
  './_layout.tsx': rootLayout,
  './(app)/_layout.tsx': { default: MemberScreen },
  './(app)/index.tsx': { default: () => null },
  './(auth)/_layout.tsx': { default: () => null },
  './(auth)/welcome.tsx': { default: () => null },
};
// Stands in for require.context. Expo's renderRouter would replace Reanimated with a mock that lacks CSS transitions.
const routeContext = Object.assign((path: string) => modulesByPath[path], { keys: () => Object.keys(modulesByPath) });

configure({ asyncUtilTimeout: 15_000 });

let services: ReturnType<typeof createFakeServices>;

async function retryWithWorkingScreen() {
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  MemberScreen.mockImplementation(() => <Text>Signed in</Text>);
  fireEvent.press(retryButton);
}

beforeEach(async () => {
  jest.useFakeTimers();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  services = createFakeServices();
  const manager = createSessionManager(services, jest.fn());
  await manager.startSession({ token: 'token', accountId: 'account', email: 'member@example.com' });
  await manager.suspendSession();
  await saveRecords(await openAccountStore(services, 'account'), 'pantryItem', [pantryItem]);

  MemberScreen.mockImplementation(() => {
    throw new Error('render error');
  });
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location="/" />
    </ServicesContext>
  );
});

it('replaces a screen that throws with a message', async () => {
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('resumes the session on Try again', async () => {
  await retryWithWorkingScreen();

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});

it('keeps unsynced records through an error and a retry', async () => {
  await retryWithWorkingScreen();
  await screen.findByText('Signed in');

  const { database } = await openAccountStore(services, 'account');

  expect(await listPantryItems(database)).toEqual([pantryItem]);
});
