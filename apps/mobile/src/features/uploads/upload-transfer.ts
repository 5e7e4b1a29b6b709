import { UPLOAD_CHUNK_SIZE_BYTES } from '@oftentold/contracts';
import type { ApiClient } from '../../infrastructure/api/api-client';
import { hasErrorCode } from '../../infrastructure/api/api-errors';
import type { FileStore } from '../../infrastructure/platform/core-services';
import { hashFile } from './hash-file';
import { createTusClient } from './tus-client';
import { getTotalSizeBytes, type UploadFile, type UploadManifest } from './upload-manifest';
import { registerUpload } from './upload-registration';
import { UploadFileMissingError } from './upload-status';

interface TransferContext {
  api: ApiClient;
  fileStore: FileStore;
  signal: AbortSignal;
  saveManifest(manifest: UploadManifest): Promise<void>;
  onProgress(progressPercent: number): void;
}

async function requireFile(fileStore: FileStore, file: UploadFile): Promise<void> {
  const sizeBytes = await fileStore.getSize(file.path);
  if (sizeBytes === null || sizeBytes < file.sizeBytes) throw new UploadFileMissingError(file.path);
}

function setChecksum(manifest: UploadManifest, id: string, sha256: string | null): UploadManifest {
  const files = manifest.files.map((file) => (file.id === id ? { ...file, sha256 } : file));
  // `map` keeps the length, so the array is still not empty.
  return { ...manifest, files: files as UploadManifest['files'] };
}

async function hashFiles(
  manifest: UploadManifest,
  { fileStore, signal, saveManifest }: TransferContext,
): Promise<UploadManifest> {
  let hashedManifest = manifest;
  for (const file of manifest.files.filter(({ sha256 }) => sha256 === null)) {
    await requireFile(fileStore, file);
    hashedManifest = setChecksum(hashedManifest, file.id, await hashFile(fileStore, file, signal));
    await saveManifest(hashedManifest);
  }
  return hashedManifest;
}

async function sendFile(
  file: UploadFile,
  { api, fileStore, signal }: TransferContext,
  onProgress: (sentBytes: number) => void,
): Promise<void> {
  const tusClient = createTusClient(api.http, signal);
  let offset = await tusClient.openUpload(file);
  while (offset !== file.sizeBytes) {
    const chunkOffset = offset;
    onProgress(chunkOffset);
    await requireFile(fileStore, file);
    const length = Math.min(UPLOAD_CHUNK_SIZE_BYTES, file.sizeBytes - chunkOffset);
    offset = await tusClient.sendChunk({
      fileId: file.id,
      offset: chunkOffset,
      bytes: await fileStore.readBytes(file.path, chunkOffset, length),
      onProgress: (sentBytes) => onProgress(chunkOffset + sentBytes),
    });
    if (offset <= chunkOffset) {
      throw new Error(`Upload ${file.id} did not advance from offset ${chunkOffset}`);
    }
  }
}

/**
 * Runs one attempt from wherever the previous one ended. It resolves only after the server has
 * verified every file, and it deletes nothing.
 */
export async function transferUpload(
  initialManifest: UploadManifest,
  context: TransferContext,
): Promise<void> {
  const hashedManifest = await hashFiles(initialManifest, context);
  const verifiedFileIds = await registerUpload(context.api, hashedManifest, context.signal);
  const manifest = { ...hashedManifest, isRegistered: true };
  if (!hashedManifest.isRegistered) await context.saveManifest(manifest);

  const totalBytes = getTotalSizeBytes(manifest);
  let finishedBytes = 0;
  const reportProgress = (sentBytes: number): void =>
    context.onProgress(Math.floor((100 * (finishedBytes + sentBytes)) / totalBytes));

  for (const file of manifest.files) {
    try {
      if (!verifiedFileIds.includes(file.id)) await sendFile(file, context, reportProgress);
    } catch (error) {
      // The stored checksum can be the wrong one, so the next attempt hashes the file again.
      if (hasErrorCode(error, 'checksum_mismatch')) {
        await context.saveManifest(setChecksum(manifest, file.id, null));
      }
      throw error;
    }
    finishedBytes += file.sizeBytes;
  }
}
