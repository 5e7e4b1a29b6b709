import { EventEmitter } from 'node:events';
import {
  type CronItem,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import { createDatabase } from '../database/database';
import type { Logger } from '../logger';
import type { Task } from './jobs';
import { createQueueLogger } from './queue-logger';
import { startHeartbeat } from './worker-heartbeat';

const SHORT_JOB_CONCURRENCY = 3;
const CRON_BACKFILL_PERIOD_MS = 25 * 60 * 60 * 1000;

export interface TaskRunnerOptions {
  tasks: Task[];
  pool: pg.Pool;
  logger: Logger;
}

export interface TaskRunner {
  /** Settles when the runner has stopped, by `stop` or by an error that it cannot recover from. */
  finished: Promise<unknown>;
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
    taskList: Object.fromEntries(tasks.map((task) => [task.job.name, task.run])),
  };
}

export async function startTaskRunner(
  options: TaskRunnerOptions & { longJobConcurrency: number },
): Promise<TaskRunner> {
  const workerPoolIds: string[] = [];

  function startWorkerPool(tasks: Task[], concurrency: number): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));
    const parsedCronItems = parseCronItems(listCronItems(tasks));
    return run({
      ...createRunnerOptions({ ...options, tasks }),
      concurrency,
      events,
      parsedCronItems,
    });
  }

  const longTasks = options.tasks.filter((task) => task.job.isLongRunning);
  const shortTasks = options.tasks.filter((task) => !task.job.isLongRunning);
  const runners = [
    await startWorkerPool(longTasks, options.longJobConcurrency),
    await startWorkerPool(shortTasks, SHORT_JOB_CONCURRENCY),
  ];
  const stopHeartbeat = startHeartbeat(createDatabase(options.pool), options.logger, workerPoolIds);

  return {
    finished: Promise.race(runners.map((runner) => runner.promise)),
    async stop(): Promise<void> {
      await Promise.allSettled(runners.map((runner) => runner.stop()));
      stopHeartbeat();
    },
  };
}

/** Runs the jobs that are due, one at a time, until none is left. */
export async function runDueTasks(options: TaskRunnerOptions): Promise<void> {
  await runOnce(createRunnerOptions(options));
}
