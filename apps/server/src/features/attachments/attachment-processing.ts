import { buffer } from 'node:stream/consumers';
import { ApiError, PDF_CONTENT_TYPE } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { openImage } from '../../infrastructure/images/display-image';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { insertMediaFile, type NewMediaFile } from '../media/media-repository';
import { writeMediaObject } from '../media/media-service';
import { processAttachmentJob } from './attachment-jobs';
import {
  changeAttachmentStatus,
  findOriginalFile,
  setFileContentType,
} from './attachment-repository';

/** The display copy is large enough to read the handwriting of a zoomed letter. */
const IMAGE_COPIES = [
  { role: 'attachment_display', maxSizePx: 3000 },
  { role: 'attachment_thumbnail', maxSizePx: 600 },
] as const;

/** PDF readers accept the header anywhere in this many leading bytes. */
const PDF_HEADER_SEARCH_BYTES = 1024;

const RETRY_DELAY_MS = 60_000;

interface ConvertedFile {
  /** Detected from the bytes. The type that the client declared is never served. */
  contentType: string;
  copies: Omit<NewMediaFile, 'familyId'>[];
}

export async function startAttachmentProcessing(
  transaction: Database,
  attachmentId: string,
): Promise<void> {
  await changeAttachmentStatus(transaction, attachmentId, { from: 'uploading', to: 'processing' });
  await enqueueJob(transaction, processAttachmentJob, { attachmentId });
}

async function convertImage(
  dependencies: ServerDependencies,
  bytes: Buffer,
): Promise<ConvertedFile> {
  const image = await openImage(bytes);
  const copies: ConvertedFile['copies'] = [];
  for (const { role, maxSizePx } of IMAGE_COPIES) {
    const copy = await image.render({ maxSizePx });
    const object = await writeMediaObject(dependencies, copy.bytes);
    copies.push({ ...object, role, contentType: copy.contentType });
  }
  return { contentType: image.contentType, copies };
}

/** Returns null when `bytes` are neither a readable image nor a PDF. */
async function convertFile(
  dependencies: ServerDependencies,
  bytes: Buffer,
): Promise<ConvertedFile | null> {
  try {
    return await convertImage(dependencies, bytes);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isPdf = bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');
    return isPdf ? { contentType: PDF_CONTENT_TYPE, copies: [] } : null;
  }
}

export async function processAttachment(
  dependencies: ServerDependencies,
  attachmentId: string,
): Promise<void> {
  const { database, storage } = dependencies;
  const original = await findOriginalFile(database, attachmentId);
  if (!original) return;

  const bytes = await buffer(await storage.readObject(original.id));
  const converted = await convertFile(dependencies, bytes);

  await database.transaction().execute(async (transaction) => {
    const isChanged = await changeAttachmentStatus(transaction, attachmentId, {
      from: 'processing',
      to: converted ? 'ready' : 'failed',
    });
    if (!isChanged || !converted) return;

    await setFileContentType(transaction, original.id, converted.contentType);
    for (const copy of converted.copies) {
      await insertMediaFile(transaction, { ...copy, familyId: original.familyId, attachmentId });
    }
  });
}

/**
 * The queue's own retries back off to six hours and end after four days, which would leave the
 * attachment in status `processing` long after a storage outage.
 */
export async function processAttachmentWithRetry(
  dependencies: ServerDependencies,
  attachmentId: string,
): Promise<void> {
  try {
    await processAttachment(dependencies, attachmentId);
  } catch (error) {
    dependencies.logger.error({ err: error, attachmentId }, 'Attachment processing failed');
    // The queue compares runAt with the database's time, so the injected clock does not apply.
    const runAt = new Date(Date.now() + RETRY_DELAY_MS);
    await enqueueJob(dependencies.database, processAttachmentJob, { attachmentId }, { runAt });
  }
}
