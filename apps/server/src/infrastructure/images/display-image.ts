import { ApiError } from '@oftentold/contracts';
import decodeHeic from 'heic-decode';
import sharp, { type Metadata, type Sharp } from 'sharp';

export const MAX_IMAGE_PIXELS = 210_000_000;
/** HEIC is decoded whole into memory, at 4 bytes a pixel. */
export const MAX_HEIC_PIXELS = 52_000_000;

const SUPPORTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);
const JPEG_QUALITY = 84;

export interface ImageSize {
  /** The longest side of the output. A smaller image is not enlarged. */
  maxSizePx: number;
  /** Crops to a square around the most prominent region. */
  isSquare?: boolean;
}

export interface DisplayImage {
  bytes: Buffer;
  contentType: 'image/jpeg';
  width: number;
  height: number;
}

/** A decoded source from which several display copies can be rendered. */
export interface SourceImage {
  /** The type of the original bytes, detected from their content. */
  contentType: string;
  render(size: ImageSize): Promise<DisplayImage>;
}

function throwUnreadable(cause: unknown): never {
  const reason = cause instanceof Error ? cause.message : String(cause);
  throw new ApiError('image_unreadable', `Image cannot be decoded: ${reason}`);
}

function isHeic({ format, compression }: Metadata): boolean {
  return format === 'heif' && compression === 'hevc';
}

function getContentType(metadata: Metadata): string {
  if (metadata.format !== 'heif') return `image/${metadata.format}`;
  return isHeic(metadata) ? 'image/heic' : 'image/avif';
}

async function requireSupportedMetadata(bytes: Buffer): Promise<Metadata> {
  if (bytes.length === 0) throwUnreadable('the file is empty');
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (!SUPPORTED_FORMATS.has(metadata.format)) {
    throwUnreadable(`format ${metadata.format} is not supported`);
  }
  const pixelCount = metadata.width * metadata.height;
  const maxPixelCount = isHeic(metadata) ? MAX_HEIC_PIXELS : MAX_IMAGE_PIXELS;
  if (pixelCount > maxPixelCount) {
    throw new ApiError('image_too_large', `pixelCount ${pixelCount} exceeds ${maxPixelCount}`);
  }
  return metadata;
}

// sharp's prebuilt binary has no HEVC decoder. libheif applies the file's rotation while decoding.
async function decodeHeicPixels(bytes: Buffer): Promise<Sharp> {
  const { width, height, data } = await decodeHeic({ buffer: bytes }).catch(throwUnreadable);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function renderJpeg(image: Sharp, { maxSizePx, isSquare }: ImageSize): Promise<DisplayImage> {
  const { autoOrient } = await image.metadata();
  const sizePx = isSquare ? Math.min(maxSizePx, autoOrient.width, autoOrient.height) : maxSizePx;
  // sharp writes no EXIF, XMP or IPTC unless asked, so the output holds no GPS position.
  const { data, info } = await image
    .clone()
    .autoOrient()
    .resize(sizePx, sizePx, {
      withoutEnlargement: true,
      ...(isSquare ? { fit: 'cover', position: sharp.strategy.attention } : { fit: 'inside' }),
    })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  return { bytes: data, contentType: 'image/jpeg', width: info.width, height: info.height };
}

/**
 * Opens JPEG, PNG, WebP, GIF, TIFF, AVIF or HEIC bytes. Display copies are upright sRGB JPEGs without
 * metadata. This function and `render` reject with `image_unreadable` or `image_too_large`.
 */
export async function openImage(bytes: Buffer): Promise<SourceImage> {
  const metadata = await requireSupportedMetadata(bytes);
  // Cameras and scanners write files with harmless warnings, which sharp refuses by default.
  const image = isHeic(metadata)
    ? await decodeHeicPixels(bytes)
    : sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error' });
  return { contentType: getContentType(metadata), render: (size) => renderJpeg(image, size) };
}
