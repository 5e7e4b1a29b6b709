import { createTask, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { processAttachmentJob, purgeAbandonedAttachmentsJob } from './attachment-jobs';
import { processAttachmentWithRetry } from './attachment-processing';
import { purgeAbandonedAttachments } from './attachment-service';

export function createAttachmentTasks(dependencies: ServerDependencies): Task[] {
  return [
    createTask(processAttachmentJob, ({ attachmentId }) =>
      processAttachmentWithRetry(dependencies, attachmentId),
    ),
    createTask(purgeAbandonedAttachmentsJob, () => purgeAbandonedAttachments(dependencies)),
  ];
}
