import * as z from 'zod/v3';
import type { ApiClient } from '@/api/client';
import { sendFeedback } from '@/api/feedback';
import type { FeedbackRequest } from '@/api/generated/schema';
import { readLocalValue, saveLocalValue, type LocalValue } from '@/database/local-values';
import { createRecordId } from '@/database/record-id';
import type { Store, Transaction } from '@/database/store';

export const FEEDBACK_QUEUE: LocalValue<FeedbackRequest[]> = {
  key: 'feedbackQueue',
  schema: z.array(z.object({ id: z.string(), text: z.string() })),
  defaultValue: [],
};

export async function enqueueFeedback(transaction: Transaction, text: string): Promise<void> {
  const queue = await readLocalValue(transaction.database, FEEDBACK_QUEUE);
  await saveLocalValue(transaction, FEEDBACK_QUEUE, [...queue, { id: createRecordId(), text }]);
}

async function dequeueFeedback(transaction: Transaction, sentId: string): Promise<void> {
  const queue = await readLocalValue(transaction.database, FEEDBACK_QUEUE);
  const remainingQueue = queue.filter(({ id }) => id !== sentId);
  await saveLocalValue(transaction, FEEDBACK_QUEUE, remainingQueue);
}

/** Resolves to whether every message was sent. Calls may overlap, because the server stores a repeated id once. */
export async function flushFeedbackQueue(store: Store, client: ApiClient): Promise<boolean> {
  const queue = await readLocalValue(store.database, FEEDBACK_QUEUE);
  const results = await Promise.allSettled(
    queue.map(async (feedback) => {
      await sendFeedback(client, feedback);
      await store.runTransaction((transaction) => dequeueFeedback(transaction, feedback.id));
    })
  );
  return results.every(({ status }) => status === 'fulfilled');
}
