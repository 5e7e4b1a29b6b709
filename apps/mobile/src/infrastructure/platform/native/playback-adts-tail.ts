import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';

const TAIL_FILE_NAME = 'playback-tail.aac';
const BLOCK_SIZE_BYTES = 1024 ** 2;
/** ExoPlayer recognizes ADTS only from four consecutive frames. */
const MIN_TAIL_SIZE_BYTES = 8192;

const HEADER_SIZE_BYTES = 7;
const SYNC_WORD = 0xfff;
const SAMPLES_PER_FRAME = 1024;
const SAMPLE_RATES_KHZ = [96, 88.2, 64, 48, 44.1, 32, 24, 22.05, 16, 12, 11.025, 8];

interface AdtsTail {
  uri: string;
  /** The position in the source file at which the tail starts. */
  startMs: number;
}

interface FrameHeader {
  sizeBytes: number;
  durationMs: number;
}

function parseFrameHeader(block: DataView, index: number): FrameHeader | null {
  const sampleRateKhz = SAMPLE_RATES_KHZ[(block.getUint8(index + 2) >> 2) & 0xf];
  const sizeBytes = (block.getUint32(index + 2) >> 5) & 0x1fff;
  const hasSyncWord = block.getUint16(index) >> 4 === SYNC_WORD;
  if (!hasSyncWord || !sampleRateKhz || sizeBytes < HEADER_SIZE_BYTES) return null;
  return { sizeBytes, durationMs: SAMPLES_PER_FRAME / sampleRateKhz };
}

/** Returns the first frame that starts at or after `positionMs`, or at or after `maxOffset`. */
function findFrame(
  source: FileHandle,
  positionMs: number,
  maxOffset: number,
): { offset: number; startMs: number } {
  let offset = 0;
  let startMs = 0;
  let blockOffset = 0;
  let block = new DataView(new ArrayBuffer(0));
  while (startMs < positionMs && offset < maxOffset) {
    if (offset + HEADER_SIZE_BYTES > blockOffset + block.byteLength) {
      blockOffset = offset;
      source.offset = offset;
      const bytes = source.readBytes(BLOCK_SIZE_BYTES);
      block = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    }
    // Bytes outside a frame, such as an ID3 tag, are skipped one at a time.
    const header = parseFrameHeader(block, offset - blockOffset);
    offset += header?.sizeBytes ?? 1;
    startMs += header?.durationMs ?? 0;
  }
  return { offset, startMs };
}

export function deleteAdtsTail(): void {
  const tailFile = new File(Paths.cache, TAIL_FILE_NAME);
  if (tailFile.exists) tailFile.delete();
}

/** Copies the ADTS frames from `positionMs` onwards to a cache file, replacing the previous one. */
export function createAdtsTail(sourceUri: string, positionMs: number): AdtsTail {
  const sourceFile = new File(sourceUri);
  const sizeBytes = sourceFile.size;
  const tailFile = new File(Paths.cache, TAIL_FILE_NAME);
  tailFile.create({ overwrite: true });
  const source = sourceFile.open(FileMode.ReadOnly);
  try {
    const frame = findFrame(source, positionMs, sizeBytes - MIN_TAIL_SIZE_BYTES);
    source.offset = frame.offset;
    for (let offset = frame.offset; offset < sizeBytes; offset += BLOCK_SIZE_BYTES) {
      tailFile.write(source.readBytes(BLOCK_SIZE_BYTES), { append: true });
    }
    return { uri: tailFile.uri, startMs: frame.startMs };
  } finally {
    source.close();
  }
}
