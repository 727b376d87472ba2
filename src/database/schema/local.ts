import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordType } from '@/domain/records';

/**
 * One row for every record that this phone has seen. The record tables hold live records only, so a row here without
 * its record is a tombstone.
 */
export const recordVersions = sqliteTable(
  'record_versions',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
    status: text({ enum: ['synced', 'dirty', 'rejected'] }).notNull(),
    rejectionReason: text(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] }), index('record_versions_status').on(table.status)]
);

/** State of this account on this phone, which never syncs. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
