import { defineConfig } from '@playwright/test';

import { getViewport } from './support/settings';

export default defineConfig({
  testDir: 'scenarios',
  testMatch: '*.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../output/screenshot-failures',
  reporter: 'list',
  // The scenarios share one seeded database, so a fixed order keeps their pictures repeatable.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: getViewport(),
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
