import { idSchema } from '@oftentold/contracts';
import { z } from 'zod';
import { defineJob } from '../../infrastructure/queue/jobs';

export const refileAffectedStoriesJob = defineJob({
  name: 'refileAffectedStories',
  payloadSchema: z.object({ familyId: idSchema, personId: idSchema }),
  getJobKey: ({ personId }) => personId,
});
