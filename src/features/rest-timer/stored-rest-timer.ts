import * as z from 'zod/v3';
import type { Database } from '@/database/database';
import { getLocalValueTopic, readLocalValue, saveLocalValue, type LocalValue } from '@/database/local-values';
import { findRecord } from '@/database/record-tables';
import type { Transaction } from '@/database/store';
import type { RestTimer } from '@/domain/training/rest-timer';
import { useStoreQuery } from '@/hooks/use-store-query';

export const REST_TIMER: LocalValue<RestTimer | null> = {
  key: 'restTimer',
  schema: z.object({ sessionId: z.string(), startedAt: z.number(), endsAt: z.number() }).nullable(),
  defaultValue: null,
};

async function readRestTimer(database: Database): Promise<RestTimer | null> {
  const timer = await readLocalValue(database, REST_TIMER);
  const session = timer && (await findRecord(database, 'workoutSession', timer.sessionId));
  return session?.status === 'in_progress' ? timer : null;
}

/** The latest rest, which may have ended. It is null once its workout is saved or discarded, on any phone. */
export function useRestTimer(): RestTimer | null | undefined {
  return useStoreQuery({
    key: ['restTimer'],
    topics: [getLocalValueTopic(REST_TIMER), 'workoutSession'],
    read: readRestTimer,
  });
}

/** Does nothing once the rest has ended. */
export async function updateRunningTimer(
  transaction: Transaction,
  update: (timer: RestTimer, now: number) => RestTimer | null
): Promise<void> {
  const timer = await readLocalValue(transaction.database, REST_TIMER);
  const now = Date.now();
  if (timer && timer.endsAt > now) await saveLocalValue(transaction, REST_TIMER, update(timer, now));
}
