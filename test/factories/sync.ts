import { AxiosError, type AxiosResponse } from 'axios';
import type { SyncResponse } from '@/api/generated/schema';

export function createSyncResponse(overrides: Partial<SyncResponse> = {}): SyncResponse {
  return { cursor: 'epoch.1', hasMore: false, progress: 1, changes: [], rejectedRecords: [], ...overrides };
}

export function createApiError(status: number, code: string) {
  return new AxiosError(code, undefined, undefined, undefined, { status, data: { code } } as AxiosResponse);
}
