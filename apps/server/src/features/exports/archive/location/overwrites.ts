/** Random access to a file or a buffer. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes(offset: number, length: number): Promise<Buffer>;
}

/** Sets the bytes from `start` up to `end` to `text`, or to zero. No offset in the file moves. */
export interface Overwrite {
  start: number;
  end: number;
  text?: string;
}

export function createBufferSource(bytes: Buffer): ByteSource {
  return {
    sizeBytes: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

/** Changes `chunk`, which starts at `chunkOffset` of the source, in place. */
export function applyOverwrites(chunk: Buffer, chunkOffset: number, overwrites: Overwrite[]): void {
  for (const { start, end, text } of overwrites) {
    const firstIndex = Math.max(0, start - chunkOffset);
    const endIndex = Math.min(chunk.length, end - chunkOffset);
    if (firstIndex >= endIndex) continue;
    chunk.fill(text?.slice(chunkOffset + firstIndex - start) ?? 0, firstIndex, endIndex);
  }
}

/** MP4 boxes and RIFF chunks are named by four printable characters, of which © can be one. */
export function isFourCharacterCode(text: string): boolean {
  return /^[ -~©]{4}$/.test(text);
}
