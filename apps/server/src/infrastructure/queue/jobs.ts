import type { JobHelpers } from 'graphile-worker';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/database';

const DEFAULT_MAX_ATTEMPTS = 25;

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

/** When `database` is a transaction, the job commits and rolls back with it. */
export async function enqueueJob<Payload>(
  database: Database,
  job: JobDefinition<Payload>,
  payload: Payload,
  options: { runAt?: Date; priority?: number } = {},
): Promise<void> {
  const jobKey = job.getJobKey ? `${job.name}:${job.getJobKey(payload)}` : null;
  await sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      job_key => ${jobKey},
      run_at => ${options.runAt ?? null},
      priority => ${options.priority ?? 0}
    )
  `.execute(database);
}
