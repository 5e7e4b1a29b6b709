import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { CHECKSUM_BLOCK_SIZE_BYTES } from '@oftentold/contracts';
import type { FileStore } from '../../infrastructure/platform/core-services';

/** The native calls are synchronous, so touch events can run only between two blocks. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns the checksum that `CHECKSUM_BLOCK_SIZE_BYTES` defines, in hexadecimal. */
export async function hashFile(
  fileStore: FileStore,
  { path, sizeBytes }: { path: string; sizeBytes: number },
  signal: AbortSignal,
): Promise<string> {
  const blockDigests: Uint8Array[] = [];
  for (let offset = 0; offset < sizeBytes; offset += CHECKSUM_BLOCK_SIZE_BYTES) {
    if (offset > 0) await yieldToEventLoop();
    if (signal.aborted) throw new Error(`Hashing of ${path} was aborted at offset ${offset}`);
    const length = Math.min(CHECKSUM_BLOCK_SIZE_BYTES, sizeBytes - offset);
    blockDigests.push(await fileStore.hashBytes(path, offset, length));
  }
  const digestBytes = concatBytes(...blockDigests);
  return bytesToHex(blockDigests.length === 1 ? digestBytes : sha256(digestBytes));
}
