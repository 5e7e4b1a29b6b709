import { z } from 'zod';
import { createTask, defineJob, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { resumeStoriesAwaitingQuota } from './subscription-service';

/** A renewal depends only on the clock, so no request triggers it. */
const resumeStoriesAwaitingQuotaJob = defineJob({
  name: 'resumeStoriesAwaitingQuota',
  payloadSchema: z.object({}),
  schedule: '5 * * * *',
});

export function createBillingTasks({ database }: ServerDependencies): Task[] {
  return [createTask(resumeStoriesAwaitingQuotaJob, () => resumeStoriesAwaitingQuota(database))];
}
