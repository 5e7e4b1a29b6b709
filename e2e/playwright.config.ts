import { defineConfig } from '@playwright/test';
import { createLaunchOptions } from './support/chromium';
import { DEVICES } from './support/phone';

// Gives concurrent runs separate output directories. Workers reload this file and inherit the value.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: '.',
  outputDir: `../test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: './support/global-setup.ts',
  reporter: 'list',
  // Each worker has its own backend. The count ignores the cores, since recording is mostly idle time.
  workers: 3,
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
      workers: 1,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
