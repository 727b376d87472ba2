import { sql } from 'drizzle-orm';
import type { Database } from './database';
import bundle from './migrations/migrations';

/** Applies the pending migrations. SQLite's `user_version` counts those already applied. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations = Object.values<string>(bundle.migrations);
  const [versionRow] = await database.values<[number]>(sql`PRAGMA user_version`);
  const pendingMigrations = migrations.slice(versionRow?.[0]);
  if (pendingMigrations.length === 0) return;

  await database.transaction(async (transaction) => {
    for (const statement of pendingMigrations.flatMap((migration) => migration.split('--> statement-breakpoint'))) {
      await transaction.run(sql.raw(statement));
    }
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
