import type { ApiClient } from './client';
import { getErrorCode } from './errors';

// The timeout covers the whole download, and years of records are several megabytes.
const EXPORT_TIMEOUT_MS = 120_000;

/** Returns the export's JSON text without parsing it. */
export async function fetchExport(client: ApiClient): Promise<string> {
  const response = await client.get<string>('/export', {
    timeout: EXPORT_TIMEOUT_MS,
    // The client reads the error code of a 401.
    transformResponse: (text: string, _headers, status): unknown => (status === 401 ? JSON.parse(text) : text),
  });
  return response.data;
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/me');
}

/** Works with an expired `token` too. Resolves to false without a connection. */
export async function isAccountDeleted(client: ApiClient, token: string): Promise<boolean> {
  try {
    await client.get('/me', { headers: { Authorization: `Bearer ${token}` } });
    return false;
  } catch (error) {
    return getErrorCode(error) === 'account_deleted';
  }
}
