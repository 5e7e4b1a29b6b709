import { defineConfig } from 'vitest/config';

// Files named *.speech.test.ts need a speech engine; *.faults.test.ts kill processes and cut connections.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'default',
          include: [
            '{apps/server,packages,dev/server,bench,scripts}/**/*.test.ts',
            'apps/mobile/test/contract/**/*.test.ts',
          ],
          exclude: ['**/node_modules/**', '**/*.{speech,faults}.test.ts'],
          // No test mocks a module, so the files of a worker can share the imported server code.
          isolate: false,
          restoreMocks: true,
          expect: { poll: { timeout: 20_000 } },
          testTimeout: 60_000,
          hookTimeout: 300_000,
        },
      },
      {
        test: {
          name: 'speech',
          include: ['{apps,dev}/**/*.speech.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['apps/**/*.faults.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
