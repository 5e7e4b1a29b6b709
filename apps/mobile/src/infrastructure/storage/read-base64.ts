import type { FileStore } from '../platform/core-services';

/** Bounds the argument count of one `String.fromCharCode` call. */
const CHUNK_SIZE_BYTES = 8192;

/** Reads the whole file at `path` into memory, so the caller checks its size first. */
export async function readBase64(fileStore: FileStore, path: string): Promise<string> {
  const bytes = await fileStore.readBytes(path, 0, (await fileStore.getSize(path)) ?? 0);
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE_BYTES)));
  }
  return btoa(chunks.join(''));
}
