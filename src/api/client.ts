import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { useMemo } from 'react';
import { useServices } from '@/services/services-context';
import { getErrorCode } from './errors';

export const TIMEOUT_MS = 10_000;

export type ApiClient = AxiosInstance;

type AuthorisedClientOptions = {
  apiUrl: string;
  token: string;
  /** Cancels every request of the client, so that no response outlives its sign-in. */
  signal: AbortSignal;
  onUnauthorised: (errorCode: string | undefined) => void;
};

export function createAuthorisedClient({ apiUrl, token, signal, onUnauthorised }: AuthorisedClientOptions): ApiClient {
  const headers = { Authorization: `Bearer ${token}` };
  const client = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS, headers, signal });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) onUnauthorised(getErrorCode(error));
    throw error;
  });
  return client;
}

/** The client for routes that need no account: sign-in and the catalog. */
export function createPublicClient(apiUrl: string): ApiClient {
  return axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
}

export function usePublicClient(): ApiClient {
  const { apiUrl } = useServices();
  return useMemo(() => createPublicClient(apiUrl), [apiUrl]);
}
