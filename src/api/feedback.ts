import type { ApiClient } from './client';
import type { FeedbackRequest } from './generated/schema';

export async function sendFeedback(client: ApiClient, feedback: FeedbackRequest): Promise<void> {
  await client.post('/feedback', feedback);
}
