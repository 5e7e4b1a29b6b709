import type pg from 'pg';
import { createAttachmentTasks } from '../features/attachments/attachment-tasks';
import { createAuthTasks } from '../features/auth/auth-tasks';
import { createBillingTasks } from '../features/billing/billing-tasks';
import { createExportTasks } from '../features/exports/export-tasks';
import { createMediaTasks } from '../features/media/media-tasks';
import { createPromptTasks } from '../features/prompts/prompt-tasks';
import { createStoryTasks } from '../features/stories/story-tasks';
import { createUploadTasks } from '../features/uploads/upload-tasks';
import type { Task } from '../infrastructure/queue/jobs';
import { runDueTasks, startTaskRunner, type TaskRunner } from '../infrastructure/queue/task-runner';
import { createPipelineTasks, type PipelineDependencies } from '../pipeline/pipeline-tasks';

export interface WorkerDependencies extends PipelineDependencies {
  /** The pool behind `database`. The job queue shares it. */
  pool: pg.Pool;
}

export interface Worker {
  start(options: { longJobConcurrency: number }): Promise<TaskRunner>;
  runDueJobs(): Promise<void>;
}

export function listTasks(dependencies: PipelineDependencies): Task[] {
  return [
    ...createAttachmentTasks(dependencies),
    ...createAuthTasks(dependencies),
    ...createBillingTasks(dependencies),
    ...createExportTasks(dependencies),
    ...createMediaTasks(dependencies),
    ...createPromptTasks(dependencies),
    ...createStoryTasks(dependencies),
    ...createUploadTasks(dependencies),
    ...createPipelineTasks(dependencies),
  ];
}

export function createWorker(dependencies: WorkerDependencies): Worker {
  const options = {
    tasks: listTasks(dependencies),
    pool: dependencies.pool,
    logger: dependencies.logger,
  };

  return {
    start: ({ longJobConcurrency }) => startTaskRunner({ ...options, longJobConcurrency }),
    runDueJobs: () => runDueTasks(options),
  };
}
