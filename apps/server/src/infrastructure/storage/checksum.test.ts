import { createHash, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { CHECKSUM_BLOCK_SIZE_BYTES } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { calculateChecksum } from './checksum';

function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest();
}

it.each([0, 1, CHECKSUM_BLOCK_SIZE_BYTES])(
  'returns the plain SHA-256 of %i bytes',
  async (sizeBytes) => {
    const bytes = randomBytes(sizeBytes);

    expect(await calculateChecksum(Readable.from([bytes]))).toBe(hashBytes(bytes).toString('hex'));
  },
);

it('hashes the block digests when a chunk crosses a block boundary', async () => {
  const blocks = [randomBytes(CHECKSUM_BLOCK_SIZE_BYTES), randomBytes(100)];
  const bytes = Buffer.concat(blocks);
  const expectedChecksum = hashBytes(Buffer.concat(blocks.map(hashBytes))).toString('hex');

  const checksum = await calculateChecksum(
    Readable.from([bytes.subarray(0, 7), bytes.subarray(7)]),
  );

  expect(checksum).toBe(expectedChecksum);
});
