import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export const VIEWPORTS = {
  tablet: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
};

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'dist/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tablet', use: { viewport: VIEWPORTS.tablet } },
    { name: 'phone', use: { viewport: VIEWPORTS.phone }, grepInvert: /@tablet-only/ },
  ],
  webServer: {
    command: `npx sirv dist/preview --quiet --dev --host 127.0.0.1 --port ${PORT}`,
    cwd: __dirname,
    port: PORT,
  },
});
