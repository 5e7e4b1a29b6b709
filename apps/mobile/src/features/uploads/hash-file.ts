import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { FileStore } from '../../infrastructure/platform/core-services';

// Hashing runs on the JavaScript thread. Small blocks let touch events run between them.
const BLOCK_SIZE_BYTES = 256 * 1024;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns the hexadecimal SHA-256 of the file without loading it whole. */
export async function hashFile(
  fileStore: FileStore,
  { path, sizeBytes }: { path: string; sizeBytes: number },
  signal: AbortSignal,
): Promise<string> {
  const hash = sha256.create();
  for (let offset = 0; offset < sizeBytes; offset += BLOCK_SIZE_BYTES) {
    if (offset > 0) await yieldToEventLoop();
    if (signal.aborted) throw new Error(`Hashing of ${path} was aborted at offset ${offset}`);
    hash.update(await fileStore.readBytes(path, offset, BLOCK_SIZE_BYTES));
  }
  return bytesToHex(hash.digest());
}
