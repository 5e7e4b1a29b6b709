import { ApiError, MAX_GEDCOM_BYTES } from '@oftentold/contracts';
import type { PickedFile } from '../../infrastructure/platform/attachment-services';
import type { FileStore } from '../../infrastructure/platform/core-services';
import { readBase64 } from '../../infrastructure/storage/read-base64';

/** A later import replaces what a killed app left behind. */
const STAGING_PATH = 'tree-import/staging';

class UnreadableFileError extends Error {
  readonly code = 'file_unreadable';
}

export interface GedcomFile {
  name: string;
  fileBase64: string;
}

/** Leaves no copy of the file on the phone. */
export async function readGedcomFile(
  fileStore: FileStore,
  { uri, name, sizeBytes }: PickedFile,
): Promise<GedcomFile> {
  if (sizeBytes > MAX_GEDCOM_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `sizeBytes ${sizeBytes} exceeds MAX_GEDCOM_BYTES ${MAX_GEDCOM_BYTES}`,
    );
  }
  try {
    await fileStore.importFile(uri, STAGING_PATH);
    return { name, fileBase64: await readBase64(fileStore, STAGING_PATH) };
  } catch (error) {
    throw new UnreadableFileError('Reading the picked file failed', { cause: error });
  } finally {
    await fileStore.removePath(STAGING_PATH);
  }
}
