import sharp from 'sharp';
import { decodeVideo } from './video-decoder';

// A camera's first frames are often still dark.
export const MAX_POSTER_TIME_MS = 1000;
const MAX_POSTER_WIDTH_PIXELS = 720;

/** Writes an upright JPEG of an early frame. */
export async function writePoster(
  video: { path: string; durationMs: number },
  outputPath: string,
): Promise<void> {
  const timeSec = Math.min(MAX_POSTER_TIME_MS, video.durationMs / 2) / 1000;
  for await (const sample of decodeVideo(video.path, timeSec)) {
    const width = Math.min(sample.displayWidth, MAX_POSTER_WIDTH_PIXELS);
    using frame = await sample.transform({ width });
    const pixels = Buffer.alloc(frame.allocationSize({ format: 'RGBA' }));
    await frame.copyTo(pixels, { format: 'RGBA' });
    const raw = { width: frame.codedWidth, height: frame.codedHeight, channels: 4 } as const;
    await sharp(pixels, { raw }).jpeg().toFile(outputPath);
    return;
  }
  throw new Error(`path ${video.path} has no decodable frame at timeSec ${timeSec}`);
}
