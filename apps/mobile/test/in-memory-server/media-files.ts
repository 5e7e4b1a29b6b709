import type { SignedMedia } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import type { RawHandler } from './handler';
import type { ServerState, StoredMediaFile } from './state';

const URL_LIFETIME_MS = 60 * 60 * 1000;
const FILE_PATH_PREFIX = '/files/';

export function addMediaFile(
  state: ServerState,
  familyId: string,
  contentType: string,
  bytes: Uint8Array = new Uint8Array(16),
): StoredMediaFile {
  const sizeBytes = bytes.length;
  const file = { id: randomUUID(), familyId, uploadedBy: null, contentType, sizeBytes, bytes };
  state.mediaFiles.push(file);
  return file;
}

export function signMediaFile(state: ServerState, file: StoredMediaFile): SignedMedia {
  return {
    id: file.id,
    url: FILE_PATH_PREFIX + file.id,
    expiresAt: new Date(state.getNow().getTime() + URL_LIFETIME_MS).toISOString(),
    contentType: file.contentType,
    sizeBytes: file.sizeBytes,
  };
}

export const serveMediaFile: RawHandler = (state, { method, path }) => {
  const file = state.mediaFiles.find(({ id }) => path === FILE_PATH_PREFIX + id);
  return method === 'GET' && file ? { status: 200, data: file.bytes } : null;
};
