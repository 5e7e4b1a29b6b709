import { type CronItem, parseCronItems, type RunnerOptions, runOnce } from 'graphile-worker';
import type pg from 'pg';
import { createDatabase } from '../database/database';
import type { Logger } from '../logger';
import type { Task } from './jobs';
import { createQueueLogger } from './queue-logger';
import { startHeartbeat } from './worker-heartbeat';
import { startWorkerPool, type SupervisedWorkerPool } from './worker-pool';

const SHORT_JOB_CONCURRENCY = 3;
const CRON_BACKFILL_PERIOD_MS = 25 * 60 * 60 * 1000;

export interface TaskRunnerOptions {
  tasks: Task[];
  pool: pg.Pool;
  logger: Logger;
}

export interface TaskRunner {
  /** Lets running jobs finish for five seconds, then aborts their signals and waits for them. */
  stop(): Promise<void>;
}

function listCronItems(tasks: Task[]): CronItem[] {
  return tasks.flatMap(({ job }) => {
    if (!job.schedule) return [];
    // One job key per schedule, so that all missed runs are made up by a single job.
    const options = {
      backfillPeriod: CRON_BACKFILL_PERIOD_MS,
      jobKey: job.name,
      maxAttempts: job.maxAttempts,
    };
    return [{ task: job.name, match: job.schedule, options }];
  });
}

function createRunnerOptions({ tasks, pool, logger }: TaskRunnerOptions): RunnerOptions {
  return {
    pgPool: pool,
    logger: createQueueLogger(logger),
    noHandleSignals: true,
    // Unbatched, nothing awaits the query that records a job's result, and its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(tasks.map((task) => [task.job.name, task.run])),
  };
}

export async function startTaskRunner(
  options: TaskRunnerOptions & { longJobConcurrency: number },
): Promise<TaskRunner> {
  const { tasks, pool, logger, longJobConcurrency } = options;

  function startPoolForTasks(
    poolTasks: Task[],
    concurrency: number,
  ): Promise<SupervisedWorkerPool> {
    const parsedCronItems = parseCronItems(listCronItems(poolTasks));
    const runnerOptions = createRunnerOptions({ tasks: poolTasks, pool, logger });
    return startWorkerPool({ ...runnerOptions, concurrency, parsedCronItems }, logger);
  }

  const longTasks = tasks.filter((task) => task.job.isLongRunning);
  const shortTasks = tasks.filter((task) => !task.job.isLongRunning);
  const workerPools = [
    await startPoolForTasks(longTasks, longJobConcurrency),
    await startPoolForTasks(shortTasks, SHORT_JOB_CONCURRENCY),
  ];
  const stopHeartbeat = startHeartbeat(createDatabase(pool), logger, () =>
    workerPools.flatMap((workerPool) => workerPool.getId() ?? []),
  );

  return {
    async stop(): Promise<void> {
      await Promise.all(workerPools.map((workerPool) => workerPool.stop()));
      stopHeartbeat();
    },
  };
}

/** Runs the jobs that are due, one at a time, until none is left. */
export async function runDueTasks(options: TaskRunnerOptions): Promise<void> {
  await runOnce(createRunnerOptions(options));
}
