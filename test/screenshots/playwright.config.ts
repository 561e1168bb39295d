import { defineConfig } from '@playwright/test';

import e2eConfig, { VIEWPORTS } from '../../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../dist/test-results',
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({ name, use: { viewport } })),
});
