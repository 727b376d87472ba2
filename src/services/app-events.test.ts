import { addNetworkStateListener } from 'expo-network';
import { subscribeToReconnect } from './app-events';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  [[true, true, true], 1],
  [[true, false, true], 2],
])('counts the connection states %j as %d reconnections', (states, expectedCount) => {
  const listener = jest.fn();
  subscribeToReconnect(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  for (const isConnected of states) emitState({ isConnected });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
