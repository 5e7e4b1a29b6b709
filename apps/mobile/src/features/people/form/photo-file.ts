import type { FileStore } from '../../../infrastructure/platform/core-services';
import { readBase64 } from '../../../infrastructure/storage/read-base64';
import type { PhotoChange } from './person-form-values';

export const PHOTO_DRAFT_DIRECTORY = 'person-photo-draft';

/** Returns the request's `photoBase64`: undefined keeps the stored photo and null removes it. */
export async function readPhotoBase64(
  fileStore: FileStore,
  photo: PhotoChange,
): Promise<string | null | undefined> {
  if (photo.kind === 'unchanged') return undefined;
  if (photo.kind === 'removed') return null;
  return readBase64(fileStore, photo.path);
}
