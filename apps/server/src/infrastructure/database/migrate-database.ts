import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import type pg from 'pg';
import type { Logger } from '../logger';
import { createQueueLogger } from '../queue/queue-logger';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK_ID = 7_310_001;

/** Brings the job queue's schema and ours up to date. A lock serializes concurrent processes. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({ pgPool: pool, logger: createQueueLogger(logger) });

    const migrator = new Migrator({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
