import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { createServer } from '../src/application/create-server';
import { createWorker, type WorkerDependencies } from '../src/application/create-worker';
import type { ApiDependencies } from '../src/application/register-routes';
import { rejectingPurchaseVerifier } from '../src/features/billing/purchase-verifier';
import { createDatabase, createPool, type Database } from '../src/infrastructure/database/database';
import { createLogger } from '../src/infrastructure/logger';
import type { ServerSettings } from '../src/infrastructure/server-dependencies';
import { createDirectoryStorage } from '../src/infrastructure/storage/directory-storage';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeMailer, type FakeMailer } from './fake-mailer';
import { createFakePipeline } from './fake-pipeline';
import { createTestClient, type TestClient } from './test-client';
import { createTestDatabase } from './test-database';

export type TestDependencies = ApiDependencies & WorkerDependencies;

export const TEST_SETTINGS: ServerSettings = {
  secret: 'test-secret-test-secret-test-secret',
  publicUrl: 'https://api.oftentold.example',
  trustedProxyCount: 0,
  iosAppIds: [],
  androidPackageName: null,
  androidCertificateFingerprints: [],
  passkeyOrigins: [],
};

export interface TestServer {
  baseUrl: string;
  databaseUrl: string;
  storageDirectory: string;
  dependencies: TestDependencies;
  database: Database;
  clock: FakeClock;
  mailer: FakeMailer;
  anonymousClient: TestClient;
  /** Runs the jobs that are due. `overrides` apply to this run only. */
  runJobs(overrides?: Partial<WorkerDependencies>): Promise<void>;
  /** Makes every waiting job due, including retries that are backing off. */
  skipJobDelays(): Promise<void>;
  close(): Promise<void>;
}

/** The real API on a free loopback port, with its own database and storage directory. */
export async function startTestServer(
  overrides: Partial<TestDependencies> = {},
): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'oftentold-test-'));
  const logger = overrides.logger ?? createLogger(process.env.LOG_LEVEL ?? 'silent');
  const pool = createPool(testDatabase.url, logger);
  const database = createDatabase(pool);
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const dependencies: TestDependencies = {
    pool,
    database,
    storage: createDirectoryStorage(storageDirectory),
    mailer,
    clock,
    logger,
    settings: TEST_SETTINGS,
    purchaseVerifier: rejectingPurchaseVerifier,
    ...createFakePipeline(),
    ...overrides,
  };
  const app = await createServer(dependencies);
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    baseUrl,
    databaseUrl: testDatabase.url,
    storageDirectory,
    dependencies,
    database,
    clock,
    mailer,
    anonymousClient: createTestClient(baseUrl),
    runJobs: (jobOverrides) => createWorker({ ...dependencies, ...jobOverrides }).runDueJobs(),
    async skipJobDelays() {
      await sql`
        select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
      `.execute(database);
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await pool.end();
      await testDatabase.drop();
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
