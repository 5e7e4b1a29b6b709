import { MAX_ATTACHMENT_BYTES, PDF_CONTENT_TYPE } from '@oftentold/contracts';
import type { PickedFile } from '../../infrastructure/platform/attachment-services';

type RejectionReason = 'too_large' | 'empty' | 'unsupported';

/** Some file providers report no type. The server then decides from the bytes. */
const UNKNOWN_CONTENT_TYPES = ['', 'application/octet-stream'];
const IMAGE_CONTENT_TYPE_PATTERN = /^image\/(jpe?g|png|webp|gif|tiff|avif|heic|heif)$/;

export function isImageContentType(contentType: string): boolean {
  return IMAGE_CONTENT_TYPE_PATTERN.test(contentType);
}

/** Returns a suffix such as `.jpeg`, or '' for an unknown `contentType`. */
export function getFileExtension(contentType: string): string {
  return UNKNOWN_CONTENT_TYPES.includes(contentType) ? '' : `.${contentType.split('/')[1]}`;
}

export function findRejectionReason({
  contentType,
  sizeBytes,
}: PickedFile): RejectionReason | null {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) return 'too_large';
  if (sizeBytes === 0) return 'empty';
  const isSupported =
    isImageContentType(contentType) ||
    contentType === PDF_CONTENT_TYPE ||
    UNKNOWN_CONTENT_TYPES.includes(contentType);
  return isSupported ? null : 'unsupported';
}
