import { idSchema } from '@oftentold/contracts';
import { z } from 'zod';
import type { Database } from '../../infrastructure/database/database';
import { defineJob, enqueueJob } from '../../infrastructure/queue/jobs';

export const detectGapsJob = defineJob({
  name: 'detectGaps',
  payloadSchema: z.object({ familyId: idSchema }),
  getJobKey: ({ familyId }) => familyId,
});

export const nightlyGapDetectionJob = defineJob({
  name: 'enqueueNightlyGapDetection',
  payloadSchema: z.object({}),
  schedule: '15 3 * * *',
});

export function enqueueGapDetection(database: Database, familyId: string): Promise<void> {
  return enqueueJob(database, detectGapsJob, { familyId });
}
