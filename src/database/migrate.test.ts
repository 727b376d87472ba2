import { createSetEntry, createWorkoutSession } from '@test/factories/training';
import { connectToDatabase, createMemoryDatabase } from '@test/sqlite';
import { createDatabase } from './database';
import bundle from './migrations/migrations';
import { replaceRows } from './record-tables';
import { findWorkout } from './repositories/workout-sessions';
import { openStore } from './store';

const SCHEMA_QUERY = 'SELECT sql FROM sqlite_schema ORDER BY name';

async function connectAtVersion(version: number) {
  const database = await createMemoryDatabase();
  for (const migration of Object.values<string>(bundle.migrations).slice(0, version)) database.exec(migration);
  database.exec(`PRAGMA user_version = ${version}`);
  return connectToDatabase(database);
}

describe('a database of version 2', () => {
  it('keeps its workouts', async () => {
    const connection = await connectAtVersion(2);
    const session = createWorkoutSession();
    const sets = [createSetEntry({ sessionId: session.id })];
    await replaceRows(createDatabase(connection.executeSql), 'workoutSession', [], [session]);
    await replaceRows(createDatabase(connection.executeSql), 'setEntry', [], sets);

    const store = await openStore(connection);

    expect(await findWorkout(store.database, session.id)).toEqual({ session, sets });
  });

  it('gets the schema of a new database', async () => {
    const [oldConnection, newConnection] = await Promise.all([connectAtVersion(2), connectAtVersion(0)]);

    await Promise.all([openStore(oldConnection), openStore(newConnection)]);

    expect(await oldConnection.executeSql(SCHEMA_QUERY, [])).toEqual(await newConnection.executeSql(SCHEMA_QUERY, []));
  });
});
