import { TIMEOUT_MS, type ApiClient } from './client';
import type { SyncRequest, SyncResponse } from './generated/schema';

/**
 * Times out only after TIMEOUT_MS without a byte sent or received. With a timeout on the whole request, a page that is
 * too large for a slow connection would fail at every retry.
 */
export async function exchangeChanges(client: ApiClient, request: SyncRequest): Promise<SyncResponse> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer = setTimeout(abortRequest, TIMEOUT_MS);

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, TIMEOUT_MS);
  }

  // A request's own signal replaces the client's.
  const clientSignal = client.defaults.signal;
  if (clientSignal?.aborted) abortRequest();
  clientSignal?.addEventListener?.('abort', abortRequest);
  try {
    const response = await client.post<SyncResponse>('/sync', request, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: restartTimer,
      onDownloadProgress: restartTimer,
    });
    return response.data;
  } finally {
    clearTimeout(timer);
    clientSignal?.removeEventListener?.('abort', abortRequest);
  }
}
