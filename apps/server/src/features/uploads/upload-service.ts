import { Readable } from 'node:stream';
import { ApiError, idSchema } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { requireMembership } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { calculateChecksum } from '../../infrastructure/storage/checksum';
import { lockRecording } from '../recordings/recording-repository';
import { requireUploadableRecording } from '../recordings/recording-service';
import { handleCompletedFile } from './completion-handlers';
import { withUploadLock } from './upload-lock';
import {
  findDeclaredFile,
  isFileIncomplete,
  listIdleFileIds,
  markFileCompleted,
  type UploadedFile,
} from './upload-repository';

export const ABANDONED_UPLOAD_DAYS = 14;
const DAY_MS = 24 * 60 * 60 * 1000;

/** A missing file, another user's file and a former member's file get the same answer. */
export async function requireDeclaredFile(
  database: Database,
  { mediaFileId, userId }: { mediaFileId: string; userId: string },
): Promise<UploadedFile> {
  const isValidId = idSchema.safeParse(mediaFileId).success;
  const file = isValidId ? await findDeclaredFile(database, { mediaFileId, userId }) : undefined;
  if (!file) throw new ApiError('not_found', 'Upload id names no file that the caller declared');
  return file;
}

export async function authorizeUpload(
  database: Database,
  request: { mediaFileId: string; userId: string },
): Promise<UploadedFile> {
  const file = await requireDeclaredFile(database, request);
  await requireMembership(database, { userId: request.userId, familyId: file.familyId });
  if (file.recordingId && !file.completedAt) {
    await requireUploadableRecording(database, file.recordingId);
  }
  return file;
}

async function verifyStoredFile(
  { storage }: ServerDependencies,
  { id, sizeBytes, sha256 }: UploadedFile,
): Promise<void> {
  // A crash after the last S3 part leaves the multipart upload open. An empty write completes it.
  if ((await storage.getObjectSize(id)) === null) {
    await storage.uploadStore.write(Readable.from([]), id, sizeBytes);
  }
  const [storedSha256] = await Promise.all([
    storage.readObject(id).then(calculateChecksum),
    storage.syncObject(id),
  ]);
  if (storedSha256 === sha256) return;

  await storage.deleteObject(id);
  const message = `sha256 ${storedSha256} of upload ${id} differs from the declared ${sha256}`;
  throw new ApiError('checksum_mismatch', message);
}

/** Call it under the upload's lock, once every byte is stored. It can be repeated after a crash. */
export async function completeUpload(
  dependencies: ServerDependencies,
  file: UploadedFile,
): Promise<void> {
  await verifyStoredFile(dependencies, file);
  await dependencies.database.transaction().execute(async (transaction) => {
    // Without the lock, two last segments could each see the other as incomplete.
    if (file.recordingId) await lockRecording(transaction, file.recordingId);
    if (!(await markFileCompleted(transaction, file, dependencies.clock.getNow()))) {
      throw new ApiError('upload_cancelled', `Upload ${file.id} was withdrawn during verification`);
    }
    await handleCompletedFile(transaction, file);
  });
}

/**
 * Deletes the partial bytes of idle uploads. The story, its charge and its completed segments stay,
 * so a phone that returns later restarts those files for free.
 */
export async function purgeAbandonedUploads(dependencies: ServerDependencies): Promise<void> {
  const { database, storage, clock } = dependencies;
  const cutoff = new Date(clock.getNow().getTime() - ABANDONED_UPLOAD_DAYS * DAY_MS);
  for (const mediaFileId of await listIdleFileIds(database, cutoff)) {
    await withUploadLock(dependencies, { mediaFileId }, async () => {
      if (await isFileIncomplete(database, mediaFileId)) await storage.deleteObject(mediaFileId);
    });
  }
}
