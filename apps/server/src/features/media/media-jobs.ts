import { idSchema } from '@oftentold/contracts';
import { z } from 'zod';
import { defineJob } from '../../infrastructure/queue/jobs';

/** A trigger on `media_files` enqueues this job by name for every deleted row. */
export const deleteMediaObjectJob = defineJob({
  name: 'deleteMediaObject',
  payloadSchema: z.object({ mediaFileId: idSchema }),
});

export const verifyMediaJob = defineJob({
  name: 'verifyMedia',
  payloadSchema: z.object({}),
  maxAttempts: 3,
  schedule: '40 3 * * *',
});
