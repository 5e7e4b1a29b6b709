const GPS_DIRECTORY_TAG = 0x8825;
const LAST_GPS_TAG = 0x1f;
const MAX_GPS_ENTRY_COUNT = 64;
const MAX_GPS_VALUE_BYTES = 1024;
const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
/** Indexed by the field type (TIFF 6.0, section 2; 13 is a directory offset). */
const VALUE_BYTES_BY_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

interface Entry {
  tag: number;
  sizeBytes: number;
  /** The value itself, or its offset when it exceeds `INLINE_VALUE_BYTES`. */
  value: number;
}

interface Directory {
  entries: Entry[];
  /** The offset after the last entry, where the offset of the next directory is stored. */
  end: number;
  nextOffset: number;
}

function readInteger(tiff: Buffer, offset: number, sizeBytes: 2 | 4): number {
  if (offset + sizeBytes > tiff.length) return 0;
  const isLittleEndian = tiff[0] === 'I'.charCodeAt(0);
  return isLittleEndian ? tiff.readUIntLE(offset, sizeBytes) : tiff.readUIntBE(offset, sizeBytes);
}

/** Returns null when no directory fits at `offset`. */
function readDirectory(tiff: Buffer, offset: number): Directory | null {
  const entryCount = readInteger(tiff, offset, 2);
  const end = offset + 2 + entryCount * ENTRY_BYTES;
  if (offset === 0 || end > tiff.length) return null;

  const entries = Array.from({ length: entryCount }, (_entry, index) => {
    const start = offset + 2 + index * ENTRY_BYTES;
    const valueBytes = VALUE_BYTES_BY_TYPE[readInteger(tiff, start + 2, 2)] ?? 0;
    return {
      tag: readInteger(tiff, start, 2),
      sizeBytes: valueBytes * readInteger(tiff, start + 4, 4),
      value: readInteger(tiff, start + 8, 4),
    };
  });
  return { entries, end, nextOffset: readInteger(tiff, end, 4) };
}

function isGpsEntry({ tag, sizeBytes }: Entry): boolean {
  return tag <= LAST_GPS_TAG && sizeBytes > 0 && sizeBytes <= MAX_GPS_VALUE_BYTES;
}

/** Leaves a valid directory that has no entries. */
function eraseGpsDirectory(tiff: Buffer, offset: number): void {
  const directory = readDirectory(tiff, offset);
  // Some editors leave a stale offset, and erasing what it points to would damage the picture.
  if (!directory || directory.entries.length > MAX_GPS_ENTRY_COUNT) return;
  const gpsEntries = directory.entries.filter(isGpsEntry);
  if (gpsEntries.length === 0) return;

  for (const { sizeBytes, value } of gpsEntries) {
    const isStoredOutside = sizeBytes > INLINE_VALUE_BYTES && value >= HEADER_BYTES;
    if (isStoredOutside) tiff.subarray(value, value + sizeBytes).fill(0);
  }
  tiff.fill(0, offset, directory.end);
}

/** Empties the GPS directories of the TIFF structure at the start of `tiff`, in place. */
export function eraseExifLocation(tiff: Buffer): void {
  const directoryOffsets = new Set([readInteger(tiff, 4, 4)]);
  // Iterating a Set also visits the offsets that the loop adds, and ends on a cycle.
  for (const offset of directoryOffsets) {
    const directory = readDirectory(tiff, offset);
    if (!directory) return;
    for (const { tag, sizeBytes, value } of directory.entries) {
      if (tag === GPS_DIRECTORY_TAG && sizeBytes === INLINE_VALUE_BYTES)
        eraseGpsDirectory(tiff, value);
    }
    directoryOffsets.add(directory.nextOffset);
  }
}
