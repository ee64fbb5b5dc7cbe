import { LANGUAGES } from '@dangol/domain';
import { defineConfig } from '@playwright/test';
import type { HarnessOptions } from './e2e/harness';
import { getChromiumLaunchOptions } from './e2e/harness/chromium';
import { PHONE_VIEWPORT } from './e2e/harness/screenshots';

export default defineConfig<HarnessOptions>({
  testDir: 'e2e',
  outputDir: process.env.TEST_RESULTS_DIRECTORY ?? 'test-results',
  globalSetup: './e2e/harness/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  quiet: true,
  reporter: [['list'], ['./e2e/harness/serverLogReporter.ts']],
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    timezoneId: 'Asia/Seoul',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    ...LANGUAGES.map((language) => ({
      name: `screenshots-${language}`,
      testMatch: 'screenshots/*.shots.ts',
      timeout: 300_000,
      use: { language, deviceScaleFactor: 2 },
    })),
  ],
});
