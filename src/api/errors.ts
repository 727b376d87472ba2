import { isAxiosError } from 'axios';
import type { ErrorResponse } from './generated/schema';

export const OFFLINE_MESSAGE = 'Offline – try again later';

export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data?.code : undefined;
}

/** True for no connection, a timeout, and a server that is down behind its proxy. */
export function isOfflineError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

/** Returns the text that the member reads for a request's error. `messagesByCode` covers the caller's own cases. */
export function describeRequestError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  if (isOfflineError(error)) return OFFLINE_MESSAGE;
  const message = messagesByCode[getErrorCode(error) ?? ''];
  if (message) return message;
  if (isAxiosError(error) && error.response?.status === 429) return 'Too many tries. Wait a little and try again.';
  return 'That did not work. Please try again.';
}
