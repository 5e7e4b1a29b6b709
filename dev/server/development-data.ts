import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import {
  loadGazetteer,
  updatePlaceNames,
} from '../../apps/server/src/features/gazetteer/gazetteer-loader';
import { createDatabase, createPool } from '../../apps/server/src/infrastructure/database/database';
import { migrateDatabase } from '../../apps/server/src/infrastructure/database/migrate-database';
import type { Logger } from '../../apps/server/src/infrastructure/logger';
import { getDatabaseUrl, withAdminClient } from '../../apps/server/test/test-database';
import { REPOSITORY_DIRECTORY } from '../../scripts/expo-cli';
import { seedDemoFamily } from './demo/seed-demo-family';
import type { LocalBackend } from './local-backend';

const DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.data');

interface DevelopmentData {
  databaseName: string;
  databaseUrl: string;
  storageDirectory: string;
}

/** The name is kept beside the media, so deleting .data resets both. */
async function readDatabaseName(): Promise<string> {
  const filePath = path.join(DATA_DIRECTORY, 'database-name');
  if (!existsSync(filePath)) await writeFile(filePath, `oftentold_dev_${randomUUID().slice(0, 8)}`);
  return (await readFile(filePath, 'utf8')).trim();
}

async function createDatabaseIfMissing(name: string): Promise<void> {
  await withAdminClient(async (client) => {
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount !== 0) return;
    const identifier = client.escapeIdentifier(name);
    await client.query(`create database ${identifier} encoding 'UTF8' template template0`);
  });
}

export async function prepareDevelopmentData(logger: Logger): Promise<DevelopmentData> {
  const storageDirectory = path.join(DATA_DIRECTORY, 'media');
  await mkdir(storageDirectory, { recursive: true });
  const databaseName = await readDatabaseName();
  await createDatabaseIfMissing(databaseName);

  const databaseUrl = getDatabaseUrl(databaseName);
  const pool = createPool(databaseUrl, logger);
  try {
    await migrateDatabase(pool, logger);
    const database = createDatabase(pool);
    await loadGazetteer(database);
    await updatePlaceNames(database);
  } finally {
    await pool.end();
  }
  return { databaseName, databaseUrl, storageDirectory };
}

/** An empty table marks a finished seed. Without it, only an interrupted seed can exist. */
export async function seedDemoFamilyOnce(backend: LocalBackend): Promise<void> {
  const { database } = backend.dependencies;
  // Kysely's introspection omits a table that has no columns.
  const { rows } = await sql`select from pg_tables where tablename = 'demo_family_seeded'`.execute(
    database,
  );
  if (rows.length > 0) return;

  console.log('Adding the demo family…');
  await database.deleteFrom('families').execute();
  await seedDemoFamily(backend);
  await sql`create table demo_family_seeded ()`.execute(database);
}
