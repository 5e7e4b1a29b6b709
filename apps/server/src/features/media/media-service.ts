import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { ApiError } from '@oftentold/contracts';
import dayjs from 'dayjs';
import { requireMembership } from '../../infrastructure/http/authorization';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { ChecksumHash } from '../../infrastructure/storage/checksum';
import { deleteMediaObjectJob } from './media-jobs';
import { findCompletedMediaFile, listExistingMediaFileIds } from './media-repository';
import { isSignatureValid, type MediaGrant, type SignableMedia } from './media-urls';

const UNCLAIMED_OBJECT_RETENTION_HOURS = 24;

export interface WrittenMediaObject {
  id: string;
  sizeBytes: number;
  sha256: string;
  completedAt: Date;
}

/**
 * Stores `content` under a new id. The caller passes the result to `insertMediaFile`, usually in a
 * transaction. An object that has no row after `UNCLAIMED_OBJECT_RETENTION_HOURS` is deleted.
 */
export async function writeMediaObject(
  { database, storage, clock }: Pick<ServerDependencies, 'database' | 'storage' | 'clock'>,
  content: Buffer | AsyncIterable<Uint8Array>,
): Promise<WrittenMediaObject> {
  const id = randomUUID();
  const runAt = dayjs().add(UNCLAIMED_OBJECT_RETENTION_HOURS, 'hour').toDate();
  await enqueueJob(database, deleteMediaObjectJob, { mediaFileId: id }, { runAt });

  const hash = new ChecksumHash();
  let sizeBytes = 0;
  async function* measureChunks(): AsyncIterable<Uint8Array> {
    for await (const chunk of Buffer.isBuffer(content) ? [content] : content) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  await storage.writeObject(id, Readable.from(measureChunks(), { objectMode: false }));
  return { id, sizeBytes, sha256: hash.digest(), completedAt: clock.getNow() };
}

/** An object that has a row is never deleted, also when a client has declared its id again. */
export async function deleteUnreferencedObject(
  { database, storage }: ServerDependencies,
  mediaFileId: string,
): Promise<void> {
  const existingIds = await listExistingMediaFileIds(database, [mediaFileId]);
  if (existingIds.size === 0) await storage.deleteObject(mediaFileId);
}

export async function requireGrantedMediaFile(
  { database, settings, clock }: ServerDependencies,
  grant: MediaGrant,
  signature: string,
): Promise<SignableMedia> {
  const isExpired = grant.expiresAtSec * 1000 <= clock.getNow().getTime();
  if (isExpired || !isSignatureValid(settings.secret, grant, signature)) {
    throw new ApiError('not_permitted', 'Media URL is expired or its signature is invalid');
  }
  const file = await findCompletedMediaFile(database, grant.mediaFileId);
  if (!file) throw new ApiError('not_found', `No media file has id ${grant.mediaFileId}`);
  await requireMembership(database, { userId: grant.userId, familyId: file.familyId });
  return file;
}
