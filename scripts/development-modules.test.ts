import { expect, it } from 'vitest';
import { listDevelopmentModules } from './development-modules';

it.each([
  '/dev/app/test-logins.tsx',
  'dev/server/fake-purchase-verifier.ts',
  'apps/server/test/fake-transcriber.ts',
  '/apps/mobile/src/features/search/search-screen.test.tsx',
])('reports %s', (modulePath) => {
  expect(listDevelopmentModules([modulePath])).toEqual([modulePath]);
});

it.each(['/apps/mobile/src/features/latest/index.ts', '/node_modules/expo/src/dev/menu.ts'])(
  'accepts %s',
  (modulePath) => {
    expect(listDevelopmentModules([modulePath])).toEqual([]);
  },
);
