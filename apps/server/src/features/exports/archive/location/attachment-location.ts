import { crc32 } from 'node:zlib';
import { eraseExifLocation } from './exif-location';
import { findMp4Metadata } from './mp4-metadata';
import { applyOverwrites, createBufferSource } from './overwrites';

const TIFF_SIGNATURES = ['II*\0', 'MM\0*'];
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** They can be compressed, and editors copy Exif and XMP into them. */
const PNG_TEXT_CHUNK_TYPES = ['tEXt', 'zTXt', 'iTXt'];

const XMP_POSITION_NAME = String.raw`[\w-]{1,40}:\w{0,40}(?:GPS|Latitude|Longitude)\w{0,40}`;
/** Matches an attribute, or an element with text content. It never matches a binary segment header. */
const XMP_POSITION_PROPERTY = new RegExp(
  String.raw`${XMP_POSITION_NAME}\s*=\s*(["'])[ -~]{0,200}?\1|<(${XMP_POSITION_NAME})>[\s -;=-~]*</\2>`,
  'gi',
);

function listOffsets(bytes: Buffer, signature: string): number[] {
  const offsets: number[] = [];
  let offset = bytes.indexOf(signature, 0, 'latin1');
  while (offset !== -1) {
    offsets.push(offset);
    offset = bytes.indexOf(signature, offset + 1, 'latin1');
  }
  return offsets;
}

function eraseAllExifLocations(bytes: Buffer): void {
  for (const offset of TIFF_SIGNATURES.flatMap((signature) => listOffsets(bytes, signature))) {
    eraseExifLocation(bytes.subarray(offset));
  }
}

function eraseAllXmpLocations(bytes: Buffer): void {
  let start = bytes.indexOf('<rdf:RDF');
  while (start !== -1) {
    const end = bytes.indexOf('</rdf:RDF>', start);
    if (end === -1) return;
    for (const match of bytes.toString('latin1', start, end).matchAll(XMP_POSITION_PROPERTY)) {
      bytes.fill(' ', start + match.index, start + match.index + match[0].length);
    }
    start = bytes.indexOf('<rdf:RDF', end);
  }
}

/** A motion photo ends with a whole MP4 file. The `ftyp` box at offset 0 is a HEIC file's own. */
async function eraseEmbeddedVideoLocations(bytes: Buffer): Promise<void> {
  const boxOffsets = listOffsets(bytes, 'ftyp').map((typeOffset) => typeOffset - 4);
  for (const offset of boxOffsets.filter((boxOffset) => boxOffset > 0)) {
    const metadata = await findMp4Metadata(createBufferSource(bytes), offset);
    applyOverwrites(bytes, 0, metadata?.overwrites ?? []);
  }
}

function listPngPartsWithoutLocation(png: Buffer): Buffer[] {
  const parts = [png.subarray(0, PNG_SIGNATURE.length)];
  let start = PNG_SIGNATURE.length;
  // A chunk is its length, type, data and checksum. All but the data take 4 bytes.
  while (start + 12 <= png.length) {
    const chunk = png.subarray(start, start + 12 + png.readUInt32BE(start));
    const type = chunk.toString('latin1', 4, 8);
    if (type === 'eXIf') {
      eraseAllExifLocations(chunk.subarray(8, -4));
      chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
    }
    if (!PNG_TEXT_CHUNK_TYPES.includes(type)) parts.push(chunk);
    if (type === 'IEND') break;
    start += chunk.length;
  }
  return parts;
}

/**
 * Returns the parts of an image or PDF file without its GPS position, and changes `bytes` in place.
 * The picture data, orientation, date and color profile are kept.
 *
 * Exif and XMP blocks are found by their signatures. That covers every container, and also the
 * blocks of embedded files: previews, gain maps, and the photos in a PDF.
 */
export async function removeAttachmentLocation(bytes: Buffer): Promise<Buffer[]> {
  const isPng = bytes.toString('latin1', 0, PNG_SIGNATURE.length) === PNG_SIGNATURE;
  if (isPng) return listPngPartsWithoutLocation(bytes);

  eraseAllExifLocations(bytes);
  eraseAllXmpLocations(bytes);
  await eraseEmbeddedVideoLocations(bytes);
  return [bytes];
}
