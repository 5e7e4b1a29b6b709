import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Kysely } from 'kysely';
import { loadGazetteer } from '../src/features/gazetteer/gazetteer-loader';
import { createDatabase, createPool, type Database } from '../src/infrastructure/database/database';
import { up } from '../src/infrastructure/database/migrations/012-gazetteer';
import { createLogger } from '../src/infrastructure/logger';
import { getDatabaseUrl, withAdminClient } from './test-database';

const CREATION_LOCK_ID = 7_310_012;
const POOL_SIZE = 3;
const MIGRATION_URL = new URL(
  '../src/infrastructure/database/migrations/012-gazetteer.ts',
  import.meta.url,
);

/**
 * Connects to a database that holds only the loaded gazetteer. It is built on first use and then
 * shared by every test and benchmark, so treat it as read-only. Call `destroy()` to disconnect.
 */
export async function connectGazetteerDatabase(): Promise<Database> {
  const schemaHash = createHash('sha256').update(await readFile(MIGRATION_URL));
  const name = `oftentold_gazetteer_${schemaHash.digest('hex').slice(0, 12)}`;
  const database = createDatabase(
    createPool(getDatabaseUrl(name), createLogger('silent'), POOL_SIZE),
  );

  await withAdminClient(async (client) => {
    await client.query('select pg_advisory_lock($1)', [CREATION_LOCK_ID]);
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount === 0) {
      await client.query(`create database ${name} encoding 'UTF8' template template0`);
    }
    const tables = await database.introspection.getTables();
    if (tables.length === 0) await up(database as Kysely<unknown>);
  });
  await loadGazetteer(database);
  return database;
}
