import { test as baseTest, expect } from '@playwright/test';
import { systemClock } from '../../apps/server/src/infrastructure/clock';
import type { Transcriber } from '../../apps/server/src/pipeline/transcription/transcriber';
import {
  createFakeTranscriber,
  type FakeTranscriber,
} from '../../apps/server/test/fake-transcriber';
import { type DemoFamily, seedDemoFamily } from '../../dev/server/demo/seed-demo-family';
import { type Backend, startBackend } from './backend';
import { createPhone, type Phone } from './phone';
import { type CaptureOptions, captureScreen } from './screenshots';

interface TestFixtures {
  phone: Phone;
  /** Opens another phone with its own storage, for a second user. */
  openSecondPhone: () => Promise<Phone>;
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

interface WorkerFixtures {
  /** Its fields are reset before each test. */
  fakeTranscriber: FakeTranscriber;
  transcriber: Transcriber;
  backend: Backend;
  /** Seeded on first use and then shared, so a test must not change it. */
  demoFamily: DemoFamily;
}

const BACKEND_START_TIMEOUT_MS = 300_000;

function getPreviewOrigin(): string {
  return new URL(process.env.PREVIEW_URL!).origin;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  baseURL: ({}, provide) => provide(getPreviewOrigin()),
  fakeTranscriber: [({}, provide) => provide(createFakeTranscriber()), { scope: 'worker' }],
  transcriber: [({ fakeTranscriber }, provide) => provide(fakeTranscriber), { scope: 'worker' }],

  backend: [
    async ({ transcriber }, provide) => {
      const backend = await startBackend(getPreviewOrigin(), transcriber);
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
  ],

  demoFamily: [
    async ({ backend }, provide) => {
      await backend.stopWorker();
      const demoFamily = await seedDemoFamily(backend);
      await backend.startWorker();
      await provide(demoFamily);
    },
    { scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
  ],

  phone: [
    async ({ page, backend, fakeTranscriber }, provide) => {
      const { text, error, onRequest, isRoughDraft } = createFakeTranscriber();
      Object.assign(fakeTranscriber, { text, error, onRequest, isRoughDraft });
      Object.assign(backend.dependencies.clock, systemClock);
      await backend.startWorker();
      const uncaughtErrors: string[] = [];
      page.on('pageerror', (pageError) =>
        uncaughtErrors.push(pageError.stack ?? pageError.message),
      );

      await provide(await createPhone(page, backend.baseUrl));

      expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  openSecondPhone: async ({ browser, backend }, provide) => {
    const context = await browser.newContext({ baseURL: getPreviewOrigin() });
    await provide(async () => createPhone(await context.newPage(), backend.baseUrl));
    await context.close();
  },

  capture: ({ phone }, provide) => provide((name, options) => captureScreen(phone, name, options)),
});

export { expect };
