import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';
import { expect, it } from 'vitest';
import { openImage } from './display-image';

const HEIC_FIXTURE_URL = new URL('../../../test/fixtures/images/red-corner.heic', import.meta.url);

// Upright, the image is 128x64 and blue, with a red top left quadrant.
const UPRIGHT_SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="128" height="64"><rect width="128" height="64" fill="blue"/><rect width="64" height="32" fill="red"/></svg>',
);
const UPRIGHT_DESCRIPTION = { width: 128, height: 64, redQuadrants: [true, false, false, false] };

/** For each EXIF orientation, turns the upright image into the pixels that a camera would store. */
const STORED_PIXELS: [number, (image: Sharp) => Sharp][] = [
  [1, (image) => image],
  [2, (image) => image.flop()],
  [3, (image) => image.rotate(180)],
  [4, (image) => image.flip()],
  [5, (image) => image.flop().rotate(270)],
  [6, (image) => image.rotate(270)],
  [7, (image) => image.flop().rotate(90)],
  [8, (image) => image.rotate(90)],
];

async function renderBytes(bytes: Buffer, size = { maxSizePx: 1000, isSquare: false }) {
  return (await openImage(bytes)).render(size);
}

async function describeImage(bytes: Buffer) {
  const { width, height } = await sharp(bytes).metadata();
  const redChannel = await sharp(bytes)
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  return { width, height, redQuadrants: [...redChannel].map((value) => value > 128) };
}

it.each(STORED_PIXELS)(
  'renders EXIF orientation %d upright',
  async (orientation, transformPixels) => {
    const pixels = await transformPixels(
      sharp(await sharp(UPRIGHT_SVG).png().toBuffer()),
    ).toBuffer();
    const source = await sharp(pixels).withMetadata({ orientation }).jpeg().toBuffer();

    const { bytes } = await renderBytes(source);

    expect(await describeImage(bytes)).toEqual(UPRIGHT_DESCRIPTION);
  },
);

it('renders a HEIC photo', async () => {
  const { bytes } = await renderBytes(await readFile(HEIC_FIXTURE_URL));

  expect(await describeImage(bytes)).toEqual(UPRIGHT_DESCRIPTION);
});

it('writes no EXIF, and therefore no GPS position', async () => {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 30/1' };
  const source = await sharp(UPRIGHT_SVG).withExif({ IFD3: gpsTags }).jpeg().toBuffer();
  expect((await sharp(source).metadata()).exif).toBeDefined();

  const { bytes } = await renderBytes(source);

  expect((await sharp(bytes).metadata()).exif).toBeUndefined();
});

it('reduces the longest side to maxSizePx', async () => {
  const source = await sharp(UPRIGHT_SVG).webp().toBuffer();

  expect(await renderBytes(source, { maxSizePx: 32, isSquare: false })).toMatchObject({
    width: 32,
    height: 16,
  });
});

it('crops a small image to a square without enlarging it', async () => {
  const source = await sharp(UPRIGHT_SVG).png().toBuffer();

  expect(await renderBytes(source, { maxSizePx: 512, isSquare: true })).toMatchObject({
    width: 64,
    height: 64,
  });
});

it.each([
  ['empty input', Buffer.alloc(0)],
  ['text', Buffer.from('Dear Ada,')],
  ['SVG', UPRIGHT_SVG],
])('rejects %s with image_unreadable', async (_name, bytes) => {
  await expect(renderBytes(bytes)).rejects.toMatchObject({ code: 'image_unreadable' });
});

it('rejects a truncated file with image_unreadable', async () => {
  const source = await sharp(UPRIGHT_SVG).resize(1000).png().toBuffer();

  await expect(renderBytes(source.subarray(0, source.length / 2))).rejects.toMatchObject({
    code: 'image_unreadable',
  });
});

it('rejects more than MAX_IMAGE_PIXELS from the header alone', async () => {
  // Bytes 12 to 28 of a PNG are its IHDR chunk, followed by that chunk's checksum.
  const source = await sharp(UPRIGHT_SVG).png().toBuffer();
  source.writeUInt32BE(20_000, 16);
  source.writeUInt32BE(20_000, 20);
  source.writeUInt32BE(crc32(source.subarray(12, 29)), 29);

  await expect(openImage(source)).rejects.toMatchObject({ code: 'image_too_large' });
});
