import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import { StartupError } from '../startup-error';
import type { AccountTables } from './tables/account-tables';
import type { AttachmentTables } from './tables/attachment-tables';
import type { BillingTables } from './tables/billing-tables';
import type { ExportTables } from './tables/export-tables';
import type { GazetteerTables } from './tables/gazetteer-tables';
import type { GedcomTables } from './tables/gedcom-tables';
import type { MediaTables } from './tables/media-tables';
import type { PersonTables } from './tables/person-tables';
import type { PipelineTables } from './tables/pipeline-tables';
import type { PromptTables } from './tables/prompt-tables';
import type { StoryTables } from './tables/story-tables';
import type { UploadTables } from './tables/upload-tables';

const CONNECTION_TIMEOUT_MS = 15_000;
const DEFAULT_POOL_SIZE = 10;
/** Every query covers one family. Starting JIT or parallel workers takes longer than running it. */
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

export interface Tables
  extends
    AccountTables,
    AttachmentTables,
    BillingTables,
    ExportTables,
    GazetteerTables,
    GedcomTables,
    MediaTables,
    PersonTables,
    PipelineTables,
    PromptTables,
    StoryTables,
    UploadTables {}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

// Counts and byte sizes stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxSize = DEFAULT_POOL_SIZE,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: PLANNER_OPTIONS,
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ underscoreBetweenUppercaseLetters: true })],
  });
}

export async function requireReachableDatabase(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { host, pathname } = new URL(pool.options.connectionString ?? '');
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL at ${host}${pathname} (${message || code}). Start it or correct DATABASE_URL.`,
    );
  }
}
