import { Readable } from 'node:stream';
import { UPLOAD_CHUNK_SIZE_BYTES } from '@oftentold/contracts';
import { ERRORS } from '@tus/server';
import type { MediaStorage } from '../../infrastructure/storage/media-storage';

function* generateZeroBytes(sizeBytes: number): Iterable<Buffer> {
  for (let offset = 0; offset < sizeBytes; offset += UPLOAD_CHUNK_SIZE_BYTES) {
    yield Buffer.alloc(Math.min(UPLOAD_CHUNK_SIZE_BYTES, sizeBytes - offset));
  }
}

async function getUploadOffset(storage: MediaStorage, mediaFileId: string): Promise<number> {
  try {
    return (await storage.uploadStore.getUpload(mediaFileId)).offset;
  } catch (error) {
    if (error !== ERRORS.FILE_NOT_FOUND && error !== ERRORS.FILE_NO_LONGER_EXISTS) throw error;
    // S3Store also reports an unreachable bucket as FILE_NOT_FOUND.
    await storage.requireAccess();
    return 0;
  }
}

/**
 * Reads the bytes that an incomplete upload has stored, or returns null when there are none. The
 * upload cannot be resumed afterwards, so the caller holds its lock and then deletes it.
 */
export async function readReceivedBytes(
  storage: MediaStorage,
  { id, sizeBytes }: { id: string; sizeBytes: number },
): Promise<Readable | null> {
  const offset = await getUploadOffset(storage, id);
  if (offset === 0) return null;
  // S3 creates the object only at its declared size, so the remainder is padded.
  if ((await storage.getObjectSize(id)) === null) {
    const padding = Readable.from(generateZeroBytes(sizeBytes - offset), { objectMode: false });
    await storage.uploadStore.write(padding, id, offset);
  }
  return storage.readObject(id, { start: 0, end: offset - 1 });
}
