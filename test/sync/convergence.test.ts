import fc from 'fast-check';
import { createAccount } from './accounts';
import { Deployment } from './deployment';
import { historyArbitrary, PHONE_INDEXES, type Step } from './histories';
import { Oracle } from './oracle';
import { closePhones, createPhone, readRowsAfterSync } from './phone';
import { Simulation } from './simulation';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
// Shrinking a failed history replays it many times, so it has a time limit.
const TIME_LIMIT_MS = 60_000 + HISTORY_COUNT * 2000;

const deployment = new Deployment();

jest.setTimeout(2 * TIME_LIMIT_MS);

beforeAll(async () => {
  await deployment.install();
  // An engine's own retry would sync at a time that the seed does not determine.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterAll(() => deployment.remove());

async function checkHistory(history: Step[]): Promise<void> {
  const login = await createAccount(deployment.apiUrl);
  const phones = await Promise.all(PHONE_INDEXES.map(() => createPhone(login)));
  const oracle = new Oracle();
  const simulation = new Simulation(phones, oracle);

  for (const step of history) await simulation.runStep(step);
  const [rows, ...rowsOfOtherPhones] = await readRowsAfterSync(phones);

  expect(rowsOfOtherPhones).toEqual([rows, rows, rows]);
  expect(rows.filter((row) => row.status !== 'synced')).toEqual([]);
  const writtenRows = rows.filter((row) => row.type !== 'profile');
  expect(oracle.listWinningWrites()).toEqual(
    writtenRows.map(({ type, id, updatedAt, record }) => expect.arrayContaining([{ type, id, updatedAt, record }]))
  );
}

it('leaves every phone with the last write of each record after any history', async () => {
  await fc.assert(fc.asyncProperty(historyArbitrary, checkHistory).afterEach(closePhones), {
    seed: SEED,
    numRuns: HISTORY_COUNT,
    interruptAfterTimeLimit: TIME_LIMIT_MS,
    markInterruptAsFailure: true,
  });
});
