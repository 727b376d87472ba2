import { AxiosError } from 'axios';
import { createSyncResponse } from '@test/factories/sync';
import { createStore } from '@test/sqlite';
import { createSyncEngine, type SyncEngine } from './sync-engine';

let sendRequest: jest.Mock;
let engine: SyncEngine;

beforeEach(async () => {
  sendRequest = jest.fn().mockResolvedValue(createSyncResponse());
  engine = createSyncEngine(await createStore(), sendRequest);
  jest.useFakeTimers();
});

afterEach(async () => {
  await engine.stop();
  jest.useRealTimers();
});

it('serves simultaneous calls with one request', async () => {
  await Promise.all([engine.syncNow(), engine.syncNow(), engine.syncNow()]);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('reports offline after a network error', async () => {
  sendRequest.mockRejectedValueOnce(new AxiosError('Network Error'));

  await engine.syncNow();

  expect(engine.getState().status).toBe('offline');
});

it('stays offline while a retry waits for its response', async () => {
  const statuses: string[] = [];
  sendRequest.mockRejectedValue(new AxiosError('Network Error'));
  await engine.syncNow();
  engine.subscribe(() => statuses.push(engine.getState().status));

  await engine.syncNow();

  expect(statuses).toEqual(['offline']);
});

it('retries within a second of the first failure', async () => {
  sendRequest.mockRejectedValueOnce(new AxiosError('Network Error'));
  await engine.syncNow();

  await jest.advanceTimersByTimeAsync(1000);

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

it('sends nothing after stop', async () => {
  await engine.stop();

  await engine.syncNow();

  expect(sendRequest).not.toHaveBeenCalled();
});
