import type { SignedMedia } from '@oftentold/contracts';
import { getUserCacheDirectory } from '../../infrastructure/storage/query-cache-storage';

/** iOS chooses a decoder for a local file by its extension. */
const FILE_EXTENSIONS: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/aac': 'aac',
  'audio/mpeg': 'mp3',
  'audio/wav': 'wav',
  'audio/webm': 'webm',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

export function getFileExtension({ contentType }: SignedMedia): string {
  return FILE_EXTENSIONS[contentType] ?? 'm4a';
}

export function getDownloadDirectory(userId: string, tellerPersonId: string): string {
  return `${getUserCacheDirectory(userId)}/downloads/${tellerPersonId}`;
}

/** The name depends on the media id only, because a signed URL changes with each request. */
export function getDownloadFileName(file: SignedMedia): string {
  return `${file.id}.${getFileExtension(file)}`;
}
