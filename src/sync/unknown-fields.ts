import { unique } from 'remeda';
import type { Database } from '@/database/database';
import { readLocalValue, saveLocalValue } from '@/database/local-values';
import { RECORD_FIELD_PATHS } from '@/database/record-tables';
import type { Transaction } from '@/database/store';
import type { Change } from '@/domain/records';
import { SKIPPED_FIELD_PATHS } from './sync-values';

/** False for a record type that only a newer version of the app has. */
export function hasKnownType({ type }: Change): boolean {
  return RECORD_FIELD_PATHS.has(`${type}.id`);
}

/** Notes each field of `changes` that this version cannot store, because the cursor moves past it. */
export async function saveSkippedFields(transaction: Transaction, changes: Change[]): Promise<void> {
  const unknownPaths = changes.flatMap(listFieldPaths).filter((path) => !RECORD_FIELD_PATHS.has(path));
  if (unknownPaths.length === 0) return;
  const skippedPaths = await readLocalValue(transaction.database, SKIPPED_FIELD_PATHS);
  await saveLocalValue(transaction, SKIPPED_FIELD_PATHS, unique([...skippedPaths, ...unknownPaths]));
}

/** True after an update of the app that added a field, or a whole type, which the earlier version skipped. */
export async function canStoreSkippedField(database: Database): Promise<boolean> {
  const skippedPaths = await readLocalValue(database, SKIPPED_FIELD_PATHS);
  return skippedPaths.some((path) => RECORD_FIELD_PATHS.has(path));
}

function listFieldPaths({ type, content }: Change): string[] {
  return ['id', ...Object.keys(content ?? {})].map((field) => `${type}.${field}`);
}
