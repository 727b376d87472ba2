import { existsSync } from 'node:fs';
import path from 'node:path';

// The defaults differ from those of `npm run dev`, so that tests never touch the development database.
export const API_PORT = process.env.E2E_API_PORT ?? '8010';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8092';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const DATABASE_NAME = `evenweek_e2e_${API_PORT}`;
export const EDITOR_TOKEN = 'editor-token-of-the-playwright-server';

// The headless shell starts faster than the full browser, so it is preferred.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}
