import { ApiError, UPLOAD_PATH, type UploadDeclaration } from '@oftentold/contracts';
import { ChecksumHash } from '../../../server/src/infrastructure/storage/checksum';
import type { RawHandler, RawRequest } from './handler';
import { defineStateSlice, type ServerState, type StoredMediaFile } from './state';

interface UploadOptions {
  familyId: string;
  userId: string;
  /** Called when the file has arrived and its checksum matches. */
  onComplete?(): void;
  isCancelled?(): boolean;
}

type PendingUpload = UploadOptions & { sha256: string; isCreated: boolean };

const getUploads = defineStateSlice(() => new Map<string, PendingUpload>());

/** Adds a media file that waits for its bytes at `/media`. */
export function declareUpload(
  state: ServerState,
  { sha256, ...declaration }: UploadDeclaration,
  options: UploadOptions,
): StoredMediaFile {
  const { familyId, userId } = options;
  const file = { ...declaration, familyId, uploadedBy: userId, bytes: new Uint8Array() };
  state.mediaFiles.push(file);
  getUploads(state).set(file.id, { ...options, sha256, isCreated: false });
  return file;
}

export function isFileComplete(file: StoredMediaFile): boolean {
  return file.bytes.length === file.sizeBytes;
}

function appendChunk(file: StoredMediaFile, upload: PendingUpload, request: RawRequest) {
  if (Number(request.headers['upload-offset']) !== file.bytes.length || isFileComplete(file)) {
    throw new ApiError('upload_offset_mismatch', `Upload ${file.id} is at ${file.bytes.length}`);
  }
  file.bytes = Buffer.concat([file.bytes, new Uint8Array(request.data as ArrayBuffer)]);
  if (!isFileComplete(file)) return;

  if (new ChecksumHash().update(file.bytes).digest() !== upload.sha256) {
    file.bytes = new Uint8Array();
    upload.isCreated = false;
    throw new ApiError('checksum_mismatch', `sha256 of upload ${file.id} differs`);
  }
  upload.onComplete?.();
}

export const serveUpload: RawHandler = (state, request) => {
  const { method, path, headers, user } = request;
  if (!path.startsWith(UPLOAD_PATH) || method === 'GET') return null;
  if (!user) throw new ApiError('unauthenticated', 'Session is unknown');

  const id = method === 'POST' ? atob(headers['upload-metadata'].slice(3)) : path.split('/')[2];
  const file = state.mediaFiles.find((entry) => entry.id === id && entry.uploadedBy === user.id);
  const upload = getUploads(state).get(id);
  if (!file || !upload) throw new ApiError('not_found', `Upload ${id} is not declared`);
  if (upload.isCancelled?.()) throw new ApiError('upload_cancelled', `Upload ${id} is cancelled`);

  upload.isCreated ||= method === 'POST';
  if (!upload.isCreated) throw new ApiError('not_found', `Upload ${id} is not created`);
  if (method === 'PATCH') appendChunk(file, upload, request);

  const status = { POST: 201, PATCH: 204 }[method] ?? 200;
  return { status, headers: { 'upload-offset': String(file.bytes.length) } };
};
