import { setTimeout } from 'node:timers/promises';
import axios from 'axios';
import { logIn, signUp } from '@/api/auth';
import { getErrorCode } from '@/api/errors';
import { toLocalDate } from '@/domain/dates';
import { uploadDemoRecords } from './upload-demo-records';

const CREDENTIALS = { email: 'demo@example.com', password: 'evenweek-demo' };
const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const POLL_INTERVAL_MS = 500;

const client = axios.create({ baseURL: `http://127.0.0.1:${API_PORT}` });

/** Needs no timeout, because `npm run dev` ends this process when the server fails to start. */
async function waitForServer(): Promise<void> {
  while (!(await client.get('/health').catch(() => null))) await setTimeout(POLL_INTERVAL_MS);
}

async function prepareDemoAccount(): Promise<void> {
  await waitForServer();
  const { token } = await signUp(client, CREDENTIALS).catch((error: unknown) => {
    if (getErrorCode(error) !== 'email_taken') throw error;
    return logIn(client, CREDENTIALS);
  });
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
  await uploadDemoRecords(client, toLocalDate(Date.now()));
}

function printSummary(demoLogin: string): void {
  console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro for phones  http://localhost:${METRO_PORT}
  API               http://localhost:${API_PORT}
  Demo login        ${demoLogin}
`);
}

// A demo account whose password was changed must not stop the servers.
prepareDemoAccount().then(
  () => printSummary(`${CREDENTIALS.email} / ${CREDENTIALS.password}`),
  (error: unknown) => printSummary(`not prepared (${getErrorCode(error) ?? String(error)})`)
);
