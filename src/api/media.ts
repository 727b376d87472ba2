import { isAxiosError } from 'axios';
import type { ApiClient } from './client';
import { getErrorCode } from './errors';
import type { UploadResponse } from './generated/schema';

// A photo on a slow connection takes longer than the client's default timeout.
const UPLOAD_TIMEOUT_MS = 60_000;

export type UploadResult = { status: 'uploaded'; url: string } | { status: 'rejected'; errorCode: string };

/** Resolves to `rejected` when a retry cannot succeed. Any other error is thrown. */
export async function uploadPhoto(client: ApiClient, form: FormData): Promise<UploadResult> {
  try {
    const { data } = await client.post<UploadResponse>('/media', form, { timeout: UPLOAD_TIMEOUT_MS });
    return { status: 'uploaded', url: data.url };
  } catch (error) {
    const httpStatus = isAxiosError(error) ? error.response?.status : undefined;
    if (httpStatus !== 413 && httpStatus !== 422) throw error;
    // A proxy's 413 has no error code.
    return { status: 'rejected', errorCode: getErrorCode(error) ?? 'body_too_large' };
  }
}

export async function isPhotoStored(client: ApiClient, url: string): Promise<boolean> {
  const { status } = await client.get(url, {
    headers: { Range: 'bytes=0-0', 'Cache-Control': 'no-cache' },
    validateStatus: (httpStatus) => httpStatus < 300 || httpStatus === 404,
  });
  return status !== 404;
}

/** A member's photo is served only with their token. A catalog cover is public. */
export function isPrivateMedia(path: string): boolean {
  return path.startsWith('/media/photos/');
}
