import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Logger } from '../logger';

const HEARTBEAT_INTERVAL_MS = 5_000;
/** Longer than any synchronous step of a job, during which no heartbeat is written. */
const HEARTBEAT_TIMEOUT_SEC = 45;

async function writeHeartbeats(database: Database, workerPoolIds: string[]): Promise<void> {
  await sql`
    insert into worker_heartbeats (worker_pool_id) select unnest(${workerPoolIds}::text[])
    on conflict (worker_pool_id) do update set updated_at = now()
  `.execute(database);
}

/** Without this, graphile-worker leaves the jobs of a killed process locked for four hours. */
async function unlockAbandonedJobs(database: Database): Promise<void> {
  const cutoff = sql`now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SEC})`;
  await sql`delete from worker_heartbeats where updated_at < ${cutoff}`.execute(database);
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${cutoff} and locked_by not in (select worker_pool_id from worker_heartbeats)
    having count(*) > 0
  `.execute(database);
}

/** Returns a function that stops the heartbeat. */
export function startHeartbeat(
  database: Database,
  logger: Logger,
  listWorkerPoolIds: () => string[],
): () => void {
  const timer = setInterval(() => {
    writeHeartbeats(database, listWorkerPoolIds())
      .then(() => unlockAbandonedJobs(database))
      .catch((error: unknown) => logger.warn({ err: error }, 'Worker heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
