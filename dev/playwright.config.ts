import { defineConfig } from '@playwright/test';

import { CHROMIUM } from './scripts/chromium';
import { EXPO_ENV } from './scripts/expoEnv';
import { DATABASE_URL, siblingDatabaseUrl } from './server/databases';

/** Ports and a database of their own, so that `npm run dev` can run at the same time. */
const BACKEND_PORT = '3010';
const PREVIEW_PORT = '8092';

export default defineConfig({
  projects: [
    { name: 'journeys', testDir: 'test' },
    { name: 'bench', testDir: 'bench', testMatch: '*.ts' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.ts' },
  ],
  workers: 1,
  reporter: 'list',
  // The first page waits for Metro to bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: CHROMIUM,
    actionTimeout: 30_000,
    viewport: { width: 360, height: 640 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
  },
  webServer: [
    {
      command: 'tsx server/main.ts --offline',
      env: { PORT: BACKEND_PORT, DATABASE_URL: siblingDatabaseUrl(DATABASE_URL, 'journeys') },
      url: `http://localhost:${BACKEND_PORT}/v1/satellites/25544/trajectory`,
    },
    {
      command: `expo start preview --web --no-dev --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENV, EXPO_PUBLIC_BACKEND_PORT: BACKEND_PORT },
      url: `http://localhost:${PREVIEW_PORT}`,
    },
  ],
});
