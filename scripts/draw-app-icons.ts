import path from 'node:path';
import { bookCoverColors, lightColors } from '@oftentold/tokens';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');
const CANVAS_SIZE_PX = 1024;
/** Keeps the drawing inside the circle that every Android launcher mask leaves visible. */
const ADAPTIVE_SCALE = 0.66;
const WAVEFORM_BAR_HEIGHTS = [70, 170, 260, 140, 200, 70];

const COVER_PATH =
  'M286 190h442a36 36 0 0 1 36 36v572a36 36 0 0 1-36 36H286a26 26 0 0 1-26-26V216a26 26 0 0 1 26-26z';
const SPINE_PATH = 'M286 190h36v644h-36a26 26 0 0 1-26-26V216a26 26 0 0 1 26-26z';
const BOOKMARK_PATH = 'M626 190h76v156l-38-36-38 36z';

function drawWaveform(color: string): string {
  return WAVEFORM_BAR_HEIGHTS.map(
    (height, index) =>
      `<rect x="${387 + index * 56}" y="${548 - height / 2}" width="32" height="${height}" rx="16" fill="${color}"/>`,
  ).join('');
}

/** A hardcover book with a bookmark, whose title is a waveform. */
function drawBook(): string {
  const { fill, frame } = bookCoverColors[0];
  return `
    <path d="${COVER_PATH}" fill="${fill}"/>
    <path d="${SPINE_PATH}" fill="${frame}"/>
    <path d="${BOOKMARK_PATH}" fill="${lightColors.accent}"/>
    ${drawWaveform(lightColors.primary)}`;
}

function drawBookSilhouette(): string {
  return `
    <mask id="details">
      <path d="${COVER_PATH}" fill="white"/>
      <rect x="316" y="190" width="16" height="644" fill="black"/>
      <path d="${BOOKMARK_PATH}" fill="black"/>
      ${drawWaveform('black')}
    </mask>
    <path d="${COVER_PATH}" fill="white" mask="url(#details)"/>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${lightColors.primary}"/>`;
}

function scaleAroundCenter(drawing: string, scale: number): string {
  const offset = (CANVAS_SIZE_PX * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${drawing}</g>`;
}

const DRAWINGS = {
  'icon.png': drawBackground(0) + drawBook(),
  'adaptive-icon.png': scaleAroundCenter(drawBook(), ADAPTIVE_SCALE),
  'adaptive-icon-monochrome.png': scaleAroundCenter(drawBookSilhouette(), ADAPTIVE_SCALE),
  'splash-icon.png': drawBackground(CANVAS_SIZE_PX / 2) + scaleAroundCenter(drawBook(), 0.86),
};

for (const [fileName, drawing] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE_PX}" height="${CANVAS_SIZE_PX}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
