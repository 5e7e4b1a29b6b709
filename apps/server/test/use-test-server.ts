import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestDependencies, type TestServer } from './test-server';

/**
 * Starts one server for the calling test file and resets its clock before each test. The returned
 * object is filled in before the first test. Tests stay independent by creating their own family.
 */
export function useTestServer(overrides: Partial<TestDependencies> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  beforeEach(() => server.clock.reset());
  afterAll(() => server.close());
  return server;
}
