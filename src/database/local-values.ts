import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod/v3';
import type { Database } from './database';
import { localValues } from './schema/local';
import type { Topic, Transaction } from './store';

/** Declares one piece of state that stays on this phone. The feature that owns the state exports its declaration. */
export type LocalValue<T> = { key: string; schema: ZodType<T>; defaultValue: T };

export function getLocalValueTopic({ key }: { key: string }): Topic {
  return `localValue:${key}`;
}

export async function readLocalValue<T>(database: Database, localValue: LocalValue<T>): Promise<T> {
  const [row] = await database.select().from(localValues).where(eq(localValues.key, localValue.key));
  return row ? localValue.schema.parse(row.value) : localValue.defaultValue;
}

export async function saveLocalValue<T>(transaction: Transaction, localValue: LocalValue<T>, value: T): Promise<void> {
  await transaction.database
    .insert(localValues)
    .values({ key: localValue.key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
  transaction.changedTopics.add(getLocalValueTopic(localValue));
}
