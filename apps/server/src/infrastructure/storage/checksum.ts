import { createHash } from 'node:crypto';
import { CHECKSUM_BLOCK_SIZE_BYTES } from '@oftentold/contracts';

/** Calculates the checksum that `CHECKSUM_BLOCK_SIZE_BYTES` defines, from chunks of any size. */
export class ChecksumHash {
  private readonly closedBlockDigests: Buffer[] = [];
  private blockHash = createHash('sha256');
  private blockSizeBytes = 0;

  update(chunk: Uint8Array): this {
    let offset = 0;
    while (offset < chunk.length) {
      if (this.blockSizeBytes === CHECKSUM_BLOCK_SIZE_BYTES) this.closeBlock();
      const part = chunk.subarray(offset, offset + CHECKSUM_BLOCK_SIZE_BYTES - this.blockSizeBytes);
      this.blockHash.update(part);
      this.blockSizeBytes += part.length;
      offset += part.length;
    }
    return this;
  }

  /** Returns lower-case hexadecimal digits. It can be called once. */
  digest(): string {
    if (this.closedBlockDigests.length === 0) return this.blockHash.digest('hex');
    const blockDigests = Buffer.concat([...this.closedBlockDigests, this.blockHash.digest()]);
    return createHash('sha256').update(blockDigests).digest('hex');
  }

  private closeBlock(): void {
    this.closedBlockDigests.push(this.blockHash.digest());
    this.blockHash = createHash('sha256');
    this.blockSizeBytes = 0;
  }
}

export async function calculateChecksum(content: AsyncIterable<Uint8Array>): Promise<string> {
  const hash = new ChecksumHash();
  for await (const chunk of content) hash.update(chunk);
  return hash.digest();
}
