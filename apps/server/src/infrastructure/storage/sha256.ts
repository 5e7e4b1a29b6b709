import { createHash } from 'node:crypto';

/** Returns the lower-case hexadecimal digest. */
export async function calculateSha256(content: AsyncIterable<Uint8Array>): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of content) hash.update(chunk);
  return hash.digest('hex');
}
