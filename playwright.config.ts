import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  DATABASE_NAME,
  EDITOR_TOKEN,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const env = { API_PORT, PREVIEW_PORT, EDITOR_TOKEN };

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'preview.apiUrl', value: API_URL }] }],
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  // Servers that are already running on these ports are reused, which skips the build while writing a test.
  webServer: [
    {
      command: `npm run dev:server -- --scratch-database ${DATABASE_NAME}`,
      url: `${API_URL}/programs`,
      env,
      timeout: 120_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: 'npm run build:preview && npm run serve:preview',
      url: PREVIEW_URL,
      env,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
