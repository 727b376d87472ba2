import axios, { type InternalAxiosRequestConfig } from 'axios';
import { exchangeChanges } from './sync';

let clientController: AbortController;
let request: InternalAxiosRequestConfig;

beforeEach(async () => {
  jest.useFakeTimers();
  clientController = new AbortController();
  const adapter = jest.fn().mockReturnValue(new Promise(() => undefined));
  void exchangeChanges(axios.create({ adapter, signal: clientController.signal }), { cursor: null, changes: [] });
  await jest.advanceTimersByTimeAsync(0);
  [request] = adapter.mock.lastCall;
});

afterEach(() => jest.useRealTimers());

it('aborts after 10 seconds without progress', () => {
  jest.advanceTimersByTime(10_000);

  expect(request.signal.aborted).toBe(true);
});

it.each(['onUploadProgress', 'onDownloadProgress'])('restarts the timeout at %s', (callbackName) => {
  jest.advanceTimersByTime(9000);

  request[callbackName]();
  jest.advanceTimersByTime(9000);

  expect(request.signal.aborted).toBe(false);
});

it('aborts with its client', () => {
  clientController.abort();

  expect(request.signal.aborted).toBe(true);
});
