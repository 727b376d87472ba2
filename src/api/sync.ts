import type { ApiClient } from './client';
import type { SyncRequest, SyncResponse } from './generated/schema';

export async function exchangeChanges(client: ApiClient, request: SyncRequest): Promise<SyncResponse> {
  return (await client.post<SyncResponse>('/sync', request)).data;
}
