import { createHash, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import type pg from 'pg';
import { loadGazetteer } from '../src/features/gazetteer/gazetteer-loader';
import {
  createDatabase,
  createPool,
  requireReachableDatabase,
} from '../src/infrastructure/database/database';
import { migrateDatabase } from '../src/infrastructure/database/migrate-database';
import { createLogger } from '../src/infrastructure/logger';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432/';
const TEMPLATE_LOCK_ID = 7_310_002;
const MIGRATIONS_DIRECTORY = new URL('../src/infrastructure/database/migrations/', import.meta.url);
const silentLogger = createLogger('silent');

/** The URL of a database on the PostgreSQL server that DATABASE_URL names, or on the default one. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function withAdminClient<Result>(
  use: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(getDatabaseUrl('postgres'), silentLogger, 1);
  await requireReachableDatabase(pool);
  const client = await pool.connect();
  try {
    return await use(client);
  } finally {
    client.release();
    await pool.end();
  }
}

async function hashMigrations(): Promise<string> {
  const hash = createHash('sha256');
  for (const fileName of (await readdir(MIGRATIONS_DIRECTORY)).sort()) {
    hash.update(await readFile(new URL(fileName, MIGRATIONS_DIRECTORY)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** Migrates under another name first, so an interrupted run leaves no half-built template. */
async function createTemplate(
  client: pg.PoolClient,
  templateName: string,
  hasGazetteer: boolean,
): Promise<void> {
  const draftName = `${templateName}_draft`;
  await client.query(`drop database if exists ${draftName} with (force)`);
  await client.query(`create database ${draftName} encoding 'UTF8' template template0`);
  const pool = createPool(getDatabaseUrl(draftName), silentLogger);
  try {
    await migrateDatabase(pool, silentLogger);
    if (hasGazetteer) await loadGazetteer(createDatabase(pool));
  } finally {
    await pool.end();
  }
  await client.query(`alter database ${draftName} rename to ${templateName}`);
}

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

async function cloneDatabase(templateName: string): Promise<TestDatabase> {
  const name = `oftentold_test_${randomUUID().replaceAll('-', '')}`;
  await withAdminClient((client) =>
    client.query(`create database ${name} encoding 'UTF8' template ${templateName}`),
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: async () => {
      await withAdminClient((client) =>
        client.query(`drop database if exists ${name} with (force)`),
      );
    },
  };
}

/** Creates a database without any table. */
export function createEmptyDatabase(): Promise<TestDatabase> {
  return cloneDatabase('template0');
}

/** Creates a migrated database by cloning a template that is built once per schema. */
export async function createTestDatabase({ hasGazetteer = false } = {}): Promise<TestDatabase> {
  const templateName = `oftentold_template_${await hashMigrations()}${hasGazetteer ? '_gazetteer' : ''}`;
  await withAdminClient(async (client) => {
    await client.query('select pg_advisory_lock($1)', [TEMPLATE_LOCK_ID]);
    const templates = await client.query('select from pg_database where datname = $1', [
      templateName,
    ]);
    if (templates.rowCount === 0) await createTemplate(client, templateName, hasGazetteer);
  });
  return cloneDatabase(templateName);
}
