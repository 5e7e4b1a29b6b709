import { defineConfig } from '@playwright/test';
import { createLaunchOptions } from './support/chromium';
import { DEVICES } from './support/phone';

// Workers load this file again and inherit the value. Runs at the same time then stay apart.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: '.',
  outputDir: `../test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: './support/global-setup.ts',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: DEVICES.standard.viewport,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    colorScheme: 'light',
    permissions: ['clipboard-read', 'clipboard-write', 'microphone', 'camera'],
    launchOptions: createLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', '**/*.speech.spec.ts'] },
    { name: 'speech', testMatch: '**/*.speech.spec.ts' },
    {
      name: 'screenshots',
      testDir: './screenshots',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
