import { openChangeSocket } from './change-socket';

const webSocket = { close: jest.fn(), onclose: null };

let onChange: jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = jest.fn(() => webSocket);
  onChange = jest.fn();
  openChangeSocket('https://api.example.com', 'token', onChange);
});

afterEach(() => jest.useRealTimers());

it('reconnects within a second of a lost connection', () => {
  webSocket.onclose({ code: 1006 });

  jest.advanceTimersByTime(1000);

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

it.each([
  [1008, 1],
  [1006, 0],
])('after close code %d reports %d changes', (code, expectedCount) => {
  webSocket.onclose({ code });

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});
