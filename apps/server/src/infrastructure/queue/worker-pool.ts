import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Logger } from '../logger';

const RESTART_DELAY_MS = 3_000;

export interface SupervisedWorkerPool {
  /** The id under which the running pool locks jobs. Null between two pools. */
  getId(): string | null;
  stop(): Promise<void>;
}

/**
 * Keeps one graphile-worker pool running. After a database error a pool can hold the lock of a job
 * that it no longer runs, so it is replaced. The old id then misses its heartbeat, which unlocks
 * those jobs.
 */
export async function startWorkerPool(
  options: RunnerOptions,
  logger: Logger,
): Promise<SupervisedWorkerPool> {
  let workerPoolId: string | null = null;
  let isStopping = false;

  function startRunner(): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (workerPoolId = workerPool.id));
    // The query may have locked a job before its answer was lost.
    events.once('worker:getJob:error', ({ worker }) => void worker.workerPool.gracefulShutdown());
    return run({ ...options, events });
  }

  const logError = (error: unknown): void => logger.warn({ err: error }, 'Worker pool failed');
  let runner = await startRunner();

  async function restartUntilStopped(): Promise<void> {
    while (!isStopping) {
      await runner.promise.catch(logError);
      workerPoolId = null;
      await setTimeout(RESTART_DELAY_MS, undefined, { ref: !isStopping });
      if (isStopping) return;
      try {
        runner = await startRunner();
      } catch (error) {
        logError(error);
      }
    }
    await runner.stop().catch(logError);
  }
  void restartUntilStopped();

  return {
    getId: () => workerPoolId,
    async stop(): Promise<void> {
      isStopping = true;
      await runner.stop().catch(logError);
    },
  };
}
