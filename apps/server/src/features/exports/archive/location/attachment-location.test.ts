import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readFixture } from '../../../../../test/media-fixtures';
import { openImage } from '../../../../infrastructure/images/display-image';
import { removeAttachmentLocation } from './attachment-location';

const LATITUDE = '38.7251';
/** The latitude's seconds as a TIFF rational, 30123/1000, in both byte orders. */
const LATITUDE_RATIONALS = ['ab750000e8030000', '000075ab000003e8'];

const EXIF = {
  IFD0: { Make: 'Fixture camera' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 30123/1000' },
};
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:drone="urn:drone"
  exif:GPSLatitude="${LATITUDE}N" drone:Latitude='${LATITUDE}' exif:ExposureMode="0">
<exif:GPSDestLatitude>${LATITUDE}N</exif:GPSDestLatitude>
</rdf:Description></rdf:RDF></x:xmpmeta>`;

function createPhoto(format: 'jpeg' | 'png' | 'webp' | 'avif') {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width: 32, height: 16, channels: 3, background: 'red', noise } })
    .withMetadata({ orientation: 6 })
    .withExifMerge(EXIF)
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();
}

function readPhoto(format: Parameters<typeof createPhoto>[0] | 'heic' | 'tiff') {
  const isFixture = format === 'heic' || format === 'tiff';
  return isFixture ? readFixture(`location/tagged.${format}`) : createPhoto(format);
}

function hasExifPosition(bytes: Buffer) {
  return LATITUDE_RATIONALS.some((rational) => bytes.includes(rational, 0, 'hex'));
}

async function removeLocation(bytes: Buffer) {
  return Buffer.concat(await removeAttachmentLocation(Buffer.from(bytes)));
}

async function readXmp(bytes: Buffer) {
  return (await sharp(bytes).metadata()).xmp?.toString() ?? '';
}

async function renderUpright(bytes: Buffer) {
  return (await openImage(bytes)).render({ maxSizePx: 100 });
}

describe.each(['jpeg', 'png', 'webp', 'avif', 'heic', 'tiff'] as const)('a %s photo', (format) => {
  it('loses its Exif position', async () => {
    const photo = await readPhoto(format);

    expect([photo, await removeLocation(photo)].map(hasExifPosition)).toEqual([true, false]);
  });

  it('loses its XMP position', async () => {
    const photo = await readPhoto(format);

    expect(await readXmp(photo)).toContain(LATITUDE);
    expect(await readXmp(await removeLocation(photo))).not.toContain(LATITUDE);
  });

  it('keeps its pixels and orientation', async () => {
    const photo = await readPhoto(format);

    expect(await renderUpright(await removeLocation(photo))).toEqual(await renderUpright(photo));
  });
});

it('keeps the other Exif fields and XMP properties', async () => {
  const { exif, xmp } = await sharp(await removeLocation(await createPhoto('jpeg'))).metadata();

  expect(exif?.toString()).toContain('Fixture camera');
  expect(xmp?.toString()).toContain('exif:ExposureMode="0"');
});

it('leaves a photo without a position unchanged', async () => {
  const photo = await sharp(await createPhoto('jpeg'))
    .withExif({ IFD0: EXIF.IFD0 })
    .toBuffer();

  expect(await removeLocation(photo)).toEqual(photo);
});

it('erases nothing at a stale GPS directory offset', async () => {
  const header = Buffer.from('49492a00' + '08000000', 'hex');
  const directory = Buffer.from(
    '0100' + '2588' + '0400' + '01000000' + '1a000000' + '00000000',
    'hex',
  );
  const file = Buffer.concat([header, directory, Buffer.alloc(100_000, 0x11)]);

  expect((await removeLocation(file)).equals(file)).toBe(true);
});

it('drops a compressed PNG text chunk', async () => {
  const png = await sharp(await createPhoto('png')).toBuffer();
  const body = Buffer.concat([Buffer.from('zTXtRaw profile type exif\0\0'), deflateSync(LATITUDE)]);
  const chunk = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(body.length - 4);
  chunk.writeUInt32BE(crc32(body), chunk.length - 4);

  const taggedPng = Buffer.concat([png.subarray(0, -12), chunk, png.subarray(-12)]);

  expect(await removeLocation(taggedPng)).toEqual(png);
});

it('removes the position from the video of a motion photo', async () => {
  const still = await sharp(await createPhoto('jpeg')).toBuffer();
  const motionPhoto = Buffer.concat([still, readFixture('location/route-track.mp4')]);

  const result = await removeLocation(motionPhoto);

  expect(result.includes(LATITUDE)).toBe(false);
  expect(result.subarray(0, still.length)).toEqual(still);
});

it('removes the position from a photo in a PDF without moving any byte', async () => {
  const photo = await createPhoto('jpeg');
  const pdf = Buffer.concat([Buffer.from('%PDF-1.4\nstream\n'), photo, Buffer.from('\nendstream')]);

  const result = await removeLocation(pdf);

  expect(hasExifPosition(result)).toBe(false);
  expect(result).toHaveLength(pdf.length);
});

it('accepts a photo that is truncated at any byte', async () => {
  const photo = await createPhoto('jpeg');

  for (let length = 0; length < photo.length; length += 1) {
    expect(await removeLocation(photo.subarray(0, length))).toHaveLength(length);
  }
});
