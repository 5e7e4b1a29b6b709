import { randomUUID } from 'node:crypto';
import { routes } from '@oftentold/contracts';
import { chargeRecording } from '../src/features/billing/quota-service';
import type { TestUser } from './account-fixtures';
import type { TestServer } from './test-server';

export function getEntitlement(user: TestUser) {
  return user.callRoute(routes.getEntitlement, {});
}

/** Charges an audio recording without creating its story, and returns `recordingId`. */
export async function chargeAudio(
  server: TestServer,
  { userId }: TestUser,
  durationSec: number,
  recordingId: string = randomUUID(),
) {
  const charge = {
    userId,
    recordingId,
    durationSec,
    mediaType: 'audio' as const,
    now: server.clock.getNow(),
  };
  await server.database
    .transaction()
    .execute((transaction) => chargeRecording(transaction, charge));
  return recordingId;
}
