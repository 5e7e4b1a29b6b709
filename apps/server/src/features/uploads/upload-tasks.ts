import { z } from 'zod';
import { createTask, defineJob, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { purgeAbandonedUploads } from './upload-service';

export const purgeAbandonedUploadsJob = defineJob({
  name: 'purgeAbandonedUploads',
  payloadSchema: z.object({}),
  schedule: '40 3 * * *',
});

export function createUploadTasks(dependencies: ServerDependencies): Task[] {
  return [createTask(purgeAbandonedUploadsJob, () => purgeAbandonedUploads(dependencies))];
}
