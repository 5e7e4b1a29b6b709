import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { waitUntilBlocked } from '../../../test/lock-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { listTasks } from '../../application/create-worker';
import { defineJob, enqueueBackgroundJobs, enqueueJob } from './jobs';
import { startTaskRunner } from './task-runner';

const DAY_MS = 86_400_000;
const server = useTestServer();

function defineKeyedJob() {
  return defineJob({
    name: `job${randomUUID()}`,
    payloadSchema: z.object({}),
    getJobKey: () => 'key',
  });
}

async function listPriorities({ name }: { name: string }) {
  const { rows } = await sql<{ priority: number }>`
    select priority from graphile_worker.jobs
    where task_identifier = ${name} and locked_at is null order by priority
  `.execute(server.database);
  return rows.map((job) => job.priority);
}

it('keeps one background job per key', async () => {
  const job = defineKeyedJob();

  await enqueueBackgroundJobs(server.database, job, [{}]);
  await enqueueBackgroundJobs(server.database, job, [{}]);

  expect(await listPriorities(job)).toEqual([10]);
});

it('does not lower the priority of a waiting job for a background job', async () => {
  const job = defineKeyedJob();
  await enqueueJob(server.database, job, {});

  await enqueueBackgroundJobs(server.database, job, [{}]);

  expect(await listPriorities(job)).toEqual([0, 10]);
});

it('adds a job while a worker is locking the job with the same key', async () => {
  const job = defineKeyedJob();
  await enqueueJob(server.database, job, {});
  const workerTransaction = await server.database.startTransaction().execute();
  await sql`
    update graphile_worker._private_jobs set locked_at = now(), locked_by = 'worker'
    where key = ${`${job.name}:key`}
  `.execute(workerTransaction);

  const enqueuing = enqueueJob(server.database, job, {});
  await waitUntilBlocked(server.database);
  await workerTransaction.commit().execute();
  await enqueuing;

  expect(await listPriorities(job)).toEqual([0]);
});

it('runs every scheduled job after three days of downtime', async () => {
  const { pool, logger } = server.dependencies;
  const runJobNames = new Set<string>();
  const tasks = listTasks(server.dependencies).map(({ job }) => ({
    job,
    run: async () => void runJobNames.add(job.name),
  }));
  const startRunner = () => startTaskRunner({ tasks, pool, logger, longJobConcurrency: 1 });
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - 3 * DAY_MS });
  await (await startRunner()).stop();
  vi.useRealTimers();

  const runner = await startRunner();
  onTestFinished(() => runner.stop());

  const scheduledJobNames = tasks.filter(({ job }) => job.schedule).map(({ job }) => job.name);
  await expect.poll(() => runJobNames, { timeout: 20_000 }).toEqual(new Set(scheduledJobNames));
});
