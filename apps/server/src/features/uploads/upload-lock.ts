import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';

const RENEWAL_INTERVAL_MS = 1000;
const ACQUIRE_INTERVAL_MS = 200;
const ACQUIRE_TIMEOUT_MS = 30_000;
// Leases use the database's clock, which all API processes share.
const leaseExpiry = sql<Date>`now() + interval '15 seconds'`;

interface Lease {
  mediaFileId: string;
  token: string;
}

async function tryAcquireLease(database: Database, lease: Lease, now: Date): Promise<boolean> {
  const fields = {
    token: lease.token,
    expiresAt: leaseExpiry,
    isReleaseRequested: false,
    lastRequestAt: now,
  };
  const row = await database
    .insertInto('uploadLocks')
    .values({ mediaFileId: lease.mediaFileId, ...fields })
    .onConflict((conflict) =>
      conflict
        .column('mediaFileId')
        .doUpdateSet(fields)
        .where(sql<boolean>`upload_locks.token is null or upload_locks.expires_at < now()`),
    )
    .returning('token')
    .executeTakeFirst();
  return row !== undefined;
}

async function acquireLease(database: Database, lease: Lease, now: Date): Promise<void> {
  for (let waitedMs = 0; waitedMs < ACQUIRE_TIMEOUT_MS; waitedMs += ACQUIRE_INTERVAL_MS) {
    if (await tryAcquireLease(database, lease, now)) return;
    await database
      .updateTable('uploadLocks')
      .set({ isReleaseRequested: true })
      .where('mediaFileId', '=', lease.mediaFileId)
      .execute();
    await setTimeout(ACQUIRE_INTERVAL_MS);
  }
  const message = `Upload ${lease.mediaFileId} stayed locked for ${ACQUIRE_TIMEOUT_MS} ms`;
  throw new ApiError('service_unavailable', message);
}

/** Returns false when the lease is lost or another request waits for it. */
async function renewLease(database: Database, { mediaFileId, token }: Lease): Promise<boolean> {
  const row = await database
    .updateTable('uploadLocks')
    .set({ expiresAt: leaseExpiry })
    .where('mediaFileId', '=', mediaFileId)
    .where('token', '=', token)
    .returning('isReleaseRequested')
    .executeTakeFirst();
  return row?.isReleaseRequested === false;
}

async function releaseLease(database: Database, { mediaFileId, token }: Lease): Promise<void> {
  await database
    .updateTable('uploadLocks')
    .set({ token: null })
    .where('mediaFileId', '=', mediaFileId)
    .where('token', '=', token)
    .execute();
}

/**
 * Runs `operation` while no other process works on the upload. The lock is a lease, so a slow phone
 * holds no database connection and a crashed process blocks the upload for 15 seconds at most.
 * `onReleaseRequested` lets a request on a dead connection give way to the client's retry.
 */
export async function withUploadLock<Result>(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  { mediaFileId, onReleaseRequested }: { mediaFileId: string; onReleaseRequested?: () => void },
  operation: () => Promise<Result>,
): Promise<Result> {
  const lease = { mediaFileId, token: randomUUID() };
  await acquireLease(database, lease, clock.getNow());

  const renewalTimer = setInterval(async () => {
    // A lease that cannot be renewed is about to be lost.
    const canContinue = await renewLease(database, lease).catch(() => false);
    if (!canContinue) onReleaseRequested?.();
  }, RENEWAL_INTERVAL_MS);

  try {
    return await operation();
  } finally {
    clearInterval(renewalTimer);
    await releaseLease(database, lease);
  }
}
