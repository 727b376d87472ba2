import { openDatabaseAsync } from 'expo-sqlite';
import { range } from 'remeda';
import type { SqlConnection } from '@/services/services';
import { openSqliteConnection } from './sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = {
  executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [] })),
  finalizeAsync: jest.fn(async () => undefined),
};
const database = { execAsync: jest.fn(), closeAsync: jest.fn(), prepareAsync: jest.fn(async () => statement) };

let connection: SqlConnection;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  connection = await openSqliteConnection('account.db');
});

it('prepares a repeated statement once', async () => {
  await connection.executeSql('SELECT ?', [1]);
  await connection.executeSql('SELECT ?', [2]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it('prepares a statement again after it has thrown', async () => {
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  await connection.executeSql('SELECT ?', [1]).catch(() => undefined);

  await connection.executeSql('SELECT ?', [1]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

it('finalises a statement with many parameters at once', async () => {
  await connection.executeSql('SELECT ?25', range(0, 25));

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalises its idle statements when it closes', async () => {
  await connection.executeSql('SELECT 1', []);

  await connection.close();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
