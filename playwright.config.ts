import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromiumOptions';

const PORT = 8090;
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    actionTimeout: 20_000,
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    locale: 'en-GB',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `${BASE_URL}/status`,
    // CI turns off Fast Refresh, whose indicator would appear in screenshots.
    env: { BROWSER: 'none', CI: 'true' },
    timeout: 120_000,
  },
});
