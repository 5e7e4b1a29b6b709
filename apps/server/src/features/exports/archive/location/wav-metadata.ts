import { type ByteSource, isFourCharacterCode, type Overwrite } from './overwrites';

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
/** Every other chunk is erased. Field recorders store their position in `iXML`, `bext` and others. */
const PLAYBACK_CHUNK_TYPES = ['fmt ', 'fact', 'data', 'ds64'];

/** Returns the overwrites that turn metadata into `JUNK` chunks, or null for another format. */
export async function findWavMetadata(source: ByteSource): Promise<Overwrite[] | null> {
  const fileHeader = (await source.readBytes(0, FILE_HEADER_BYTES)).toString('latin1');
  if (!/^(RIFF|RF64).{4}WAVE$/s.test(fileHeader)) return null;

  const overwrites: Overwrite[] = [];
  let start = FILE_HEADER_BYTES;
  while (start + CHUNK_HEADER_BYTES <= source.sizeBytes) {
    const header = await source.readBytes(start, CHUNK_HEADER_BYTES);
    const type = header.toString('latin1', 0, 4);
    const size = header.readUInt32LE(4);
    const end = start + CHUNK_HEADER_BYTES + size;
    // An unfinished recording has a `data` size of 0, with its samples up to the end of the file.
    if (!isFourCharacterCode(type) || end > source.sizeBytes || (type === 'data' && !size)) break;

    if (!PLAYBACK_CHUNK_TYPES.includes(type)) {
      overwrites.push(
        { start, end: start + 4, text: 'JUNK' },
        { start: start + CHUNK_HEADER_BYTES, end },
      );
    }
    start = end + (size % 2);
  }
  return overwrites;
}
