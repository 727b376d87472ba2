import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

export async function waitUntil(predicate: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`predicate was still false after ${TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
