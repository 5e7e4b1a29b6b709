import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { systemClock } from '../../src/infrastructure/clock';
import {
  createDatabase,
  createPool,
  type Database,
} from '../../src/infrastructure/database/database';
import { createLogger } from '../../src/infrastructure/logger';
import { createDirectoryStorage } from '../../src/infrastructure/storage/directory-storage';
import type { FixtureServer } from '../account-fixtures';
import { createTestDatabase, type TestDatabase } from '../test-database';
import { TEST_SETTINGS } from '../test-server';
import { type ChildProcess, startProcess } from './child-process';
import type { PipelineStage } from './stalling-worker';

/** Higher than any real version, so processes with the fake Geocoder skip loading the gazetteer. */
const SKIPPED_GAZETTEER_VERSION = 1_000_000;

export type Environment = Record<string, string>;
type ApiProcess = ChildProcess & FixtureServer;

export interface Deployment {
  databaseName: string;
  database: Database;
  environment: Environment;
  startEntryPoint(
    relativePath: string,
    commandArguments?: string[],
    overrides?: Environment,
  ): ChildProcess;
  /** Runs the production entry point, on a free port unless `overrides` names one. */
  startApi(overrides?: Environment): Promise<ApiProcess>;
  /** Runs a worker with the fake pipeline. */
  startWorker(stallStage?: PipelineStage): Promise<ChildProcess>;
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'oftentold-faults-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

async function createDatabaseWithoutGazetteer(): Promise<TestDatabase> {
  const testDatabase = await createTestDatabase();
  const database = createDatabase(createPool(testDatabase.url, createLogger('silent'), 1));
  await database
    .insertInto('gazetteerVersions')
    .values({ version: SKIPPED_GAZETTEER_VERSION })
    .execute();
  await database.destroy();
  return testDatabase;
}

/** A database and a storage location that last for the calling test, and processes that use them. */
export async function createDeployment(
  options: { environment?: Environment; testDatabase?: TestDatabase } = {},
): Promise<Deployment> {
  const testDatabase = options.testDatabase ?? (await createDatabaseWithoutGazetteer());
  const database = createDatabase(createPool(testDatabase.url, createLogger('silent'), 2));
  onTestFinished(async () => {
    await database.destroy();
    await testDatabase.drop();
  });

  const temporaryDirectory = await createTemporaryDirectory();
  const storageDirectory = await createTemporaryDirectory();
  const environment: Environment = {
    DATABASE_URL: testDatabase.url,
    SECRET: TEST_SETTINGS.secret,
    PUBLIC_URL: TEST_SETTINGS.publicUrl,
    // Tests that send mail start a server and override this. No other test connects to it.
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'hello@oftentold.example',
    STORAGE_DIRECTORY: storageDirectory,
    PORT: '0',
    TMPDIR: temporaryDirectory,
    ...options.environment,
  };

  const startEntryPoint: Deployment['startEntryPoint'] = (
    relativePath,
    commandArguments = [],
    overrides = {},
  ) => {
    const entryPath = fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
    return startProcess(process.execPath, ['--import', 'tsx', entryPath, ...commandArguments], {
      ...environment,
      ...overrides,
    });
  };

  return {
    databaseName: testDatabase.name,
    database,
    environment,
    startEntryPoint,
    async startApi(overrides) {
      const api = startEntryPoint('src/main.ts', [], overrides);
      await api.waitForOutput('Server listening at');
      const baseUrl = /Server listening at (http:[^"]+)/.exec(api.getOutput())![1]!;
      const storage = createDirectoryStorage(storageDirectory);
      return { ...api, baseUrl, dependencies: { database, storage, clock: systemClock } };
    },
    async startWorker(stallStage) {
      const worker = startEntryPoint('test/faults/stalling-worker.ts', [], {
        STALL_STAGE: stallStage ?? '',
      });
      await worker.waitForOutput('Worker started');
      return worker;
    },
  };
}
