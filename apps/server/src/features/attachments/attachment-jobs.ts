import { idSchema } from '@oftentold/contracts';
import { z } from 'zod';
import { defineJob } from '../../infrastructure/queue/jobs';

export const processAttachmentJob = defineJob({
  name: 'processAttachment',
  payloadSchema: z.object({ attachmentId: idSchema }),
  getJobKey: ({ attachmentId }) => attachmentId,
});

export const purgeAbandonedAttachmentsJob = defineJob({
  name: 'purgeAbandonedAttachments',
  payloadSchema: z.object({}),
  schedule: '50 3 * * *',
});
