import { idSchema } from '@oftentold/contracts';
import { z } from 'zod';
import { defineJob } from '../../infrastructure/queue/jobs';

export const processExportJob = defineJob({
  name: 'processExport',
  payloadSchema: z.object({ exportId: idSchema }),
  isLongRunning: true,
});

export const purgeExpiredExportsJob = defineJob({
  name: 'purgeExpiredExports',
  payloadSchema: z.object({}),
  schedule: '25 * * * *',
});
