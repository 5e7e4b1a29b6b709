import type { FileStore } from '../../../infrastructure/platform/core-services';
import type { PhotoChange } from './person-form-values';

export const PHOTO_DRAFT_DIRECTORY = 'person-photo-draft';

/** Bounds the argument count of one `String.fromCharCode` call. */
const CHUNK_SIZE_BYTES = 8192;

function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE_BYTES)));
  }
  return btoa(chunks.join(''));
}

/** Returns the request's `photoBase64`: undefined keeps the stored photo and null removes it. */
export async function readPhotoBase64(
  fileStore: FileStore,
  photo: PhotoChange,
): Promise<string | null | undefined> {
  if (photo.kind === 'unchanged') return undefined;
  if (photo.kind === 'removed') return null;
  const sizeBytes = (await fileStore.getSize(photo.path)) ?? 0;
  return encodeBase64(await fileStore.readBytes(photo.path, 0, sizeBytes));
}
