import type { JobHelpers } from 'graphile-worker';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/database';

const DEFAULT_MAX_ATTEMPTS = 25;
/** A larger number runs later. */
const BACKGROUND_PRIORITY = 10;

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** graphile-worker waits e^attempt seconds before each retry. */
  maxAttempts?: number;
  /** Long-running jobs have their own worker pool, so they never delay the others. */
  isLongRunning?: boolean;
  /** Enqueuing replaces a waiting job that has the same key. A running job is not replaced. */
  getJobKey?(payload: Payload): string;
  /** A cron expression in UTC. A run missed during downtime is made up at the next start. */
  schedule?: string;
}

export interface Task {
  job: JobDefinition<unknown>;
  run(payload: unknown, helpers: JobHelpers): Promise<void>;
}

export function defineJob<Payload>(job: JobDefinition<Payload>): JobDefinition<Payload> {
  return job;
}

/** A crashed worker's job runs again, so `run` must be idempotent. */
export function createTask<Payload>(
  job: JobDefinition<Payload>,
  run: (payload: Payload, helpers: JobHelpers) => Promise<void>,
): Task {
  return { job, run: (payload, helpers) => run(job.payloadSchema.parse(payload), helpers) };
}

function getJobKey<Payload>(job: JobDefinition<Payload>, payload: Payload): string | null {
  return job.getJobKey ? `${job.name}:${job.getJobKey(payload)}` : null;
}

/** When `database` is a transaction, the job commits and rolls back with it. */
export async function enqueueJob<Payload>(
  database: Database,
  job: JobDefinition<Payload>,
  payload: Payload,
  options: { runAt?: Date; priority?: number } = {},
): Promise<void> {
  const { rows } = await sql<{ id: number | null }>`
    select id from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      job_key => ${getJobKey(job, payload)},
      run_at => ${options.runAt ?? null},
      priority => ${options.priority ?? 0}
    )
  `.execute(database);
  // add_job adds nothing when a worker locks the job with the same key during the call. That job
  // cannot see this transaction's changes, so another one is needed.
  if (rows[0]?.id === null) await enqueueJob(database, job, payload, options);
}

/**
 * Enqueues jobs that run only while no other job is due. They have keys of their own, because
 * replacing a waiting job would also lower its priority. Call it after the change has committed.
 */
export async function enqueueBackgroundJobs<Payload>(
  database: Database,
  job: JobDefinition<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => {
    const jobKey = getJobKey(job, payload);
    return {
      identifier: job.name,
      payload,
      max_attempts: job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS,
      job_key: jobKey && `${jobKey}:background`,
      priority: BACKGROUND_PRIORITY,
    };
  });
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))
  `.execute(database);
}
