import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';
import type { TestOptions } from './support/test';
import { PHONE_VIEWPORT } from './support/viewports';

export default defineConfig<TestOptions>({
  globalSetup: './support/globalSetup.ts',
  outputDir: './results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: './specs' },
    { name: 'bench', testDir: './bench', timeout: 900_000 },
    {
      name: 'screenshots',
      testDir: './screens',
      timeout: 300_000,
      use: { isSeeded: true, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
