import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Database } from '../src/infrastructure/database/database';

/** Resolves when at least `connectionCount` connections to this database wait for a lock. */
export async function waitUntilBlocked(database: Database, connectionCount = 1): Promise<void> {
  async function countBlockedConnections() {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(database);
    return rows.length;
  }
  await expect
    .poll(countBlockedConnections, { timeout: 20_000 })
    .toBeGreaterThanOrEqual(connectionCount);
}
