import { type ByteSource, isFourCharacterCode, type Overwrite } from './overwrites';

export interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

/** Lists the boxes in a range, up to the first one that is malformed or truncated. */
export async function listBoxes(
  source: ByteSource,
  { contentStart, end }: Pick<Box, 'contentStart' | 'end'>,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let start = contentStart;
  while (start + HEADER_BYTES <= end) {
    const header = await source.readBytes(start, LARGE_HEADER_BYTES);
    const type = header.toString('latin1', 4, 8);
    const shortSize = header.readUInt32BE(0);
    const isLarge = shortSize === 1 && header.length === LARGE_HEADER_BYTES;
    const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
    // A size of 0 means that the box extends to the end.
    const size = isLarge ? Number(header.readBigUInt64BE(8)) : shortSize || end - start;
    if (!isFourCharacterCode(type) || size < headerBytes || start + size > end) break;

    boxes.push({ type, start, contentStart: start + headerBytes, end: start + size });
    start += size;
  }
  return boxes;
}

/** Reads the content of the descendant of `parent` at `typePath`. A missing box has no bytes. */
export async function readBoxContent(
  source: ByteSource,
  parent: Box,
  [type, ...remainingTypes]: string[],
): Promise<Buffer> {
  if (!type) return source.readBytes(parent.contentStart, parent.end - parent.contentStart);
  const child = (await listBoxes(source, parent)).find((box) => box.type === type);
  return child ? readBoxContent(source, child, remainingTypes) : Buffer.alloc(0);
}

/** Reads a table that ends its box and starts at `offset`, as unsigned integers. */
function readTable(content: Buffer, offset: number, itemBytes: 4 | 8 = 4): number[] {
  const length = Math.max(0, Math.floor((content.length - offset) / itemBytes));
  return Array.from({ length }, (_item, index) =>
    itemBytes === 4
      ? content.readUInt32BE(offset + index * 4)
      : Number(content.readBigUInt64BE(offset + index * 8)),
  );
}

/** Lists the byte ranges of a track's samples, one range per chunk (ISO/IEC 14496-12, 8.7). */
export async function listSampleRanges(source: ByteSource, track: Box): Promise<Overwrite[]> {
  const readTableBox = (type: string): Promise<Buffer> =>
    readBoxContent(source, track, ['mdia', 'minf', 'stbl', type]);
  const chunkOffsets = [
    ...readTable(await readTableBox('stco'), 8),
    ...readTable(await readTableBox('co64'), 8, 8),
  ];
  // Each run is three numbers: its first chunk (from 1), its samples per chunk, and a description.
  const runs = readTable(await readTableBox('stsc'), 8);
  const [constantSampleSize = 0, , ...sampleSizes] = readTable(await readTableBox('stsz'), 4);

  let runIndex = 0;
  let sampleIndex = 0;
  return chunkOffsets.map((start, chunkIndex) => {
    if (runs[runIndex + 3] === chunkIndex + 1) runIndex += 3;
    const sampleCount = runs[runIndex + 1] ?? 0;
    const sizes = sampleSizes.slice(sampleIndex, sampleIndex + sampleCount);
    sampleIndex += sampleCount;
    const sizeBytes = sizes.reduce((sum, size) => sum + size, constantSampleSize * sampleCount);
    return { start, end: start + sizeBytes };
  });
}
