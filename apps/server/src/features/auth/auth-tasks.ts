import { z } from 'zod';
import { createTask, defineJob, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { purgeExpiredInvites } from '../invites/invite-service';
import { deleteExpiredChallenges } from '../passkeys/passkey-repository';
import { deleteExpiredSignInRows } from './auth-repository';

export const purgeExpiredCredentialsJob = defineJob({
  name: 'purgeExpiredCredentials',
  payloadSchema: z.object({}),
  schedule: '10 3 * * *',
});

export function createAuthTasks({ database, clock }: ServerDependencies): Task[] {
  return [
    createTask(purgeExpiredCredentialsJob, async () => {
      const now = clock.getNow();
      await deleteExpiredSignInRows(database, now);
      await deleteExpiredChallenges(database, now);
      await purgeExpiredInvites(database, now);
    }),
  ];
}
