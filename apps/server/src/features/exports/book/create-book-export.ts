import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { type AttachmentKind, PDF_CONTENT_TYPE } from '@oftentold/contracts';
import { openImage } from '../../../infrastructure/images/display-image';
import type { ServerDependencies } from '../../../infrastructure/server-dependencies';
import type { MediaStorage } from '../../../infrastructure/storage/media-storage';
import { withTemporaryDirectory } from '../../../infrastructure/temporary-directory';
import type { ExportRun } from '../export-writer';
import { classifyReadError } from '../stale-snapshot';
import { buildBookDocument, PORTRAIT_FILE_NAME } from './book-document';
import type { PrintableAttachment } from './book-repository';
import { type BookRequest, loadBookSource } from './book-source';
import { getAttachmentFileName } from './story-document';
import { typesetBook } from './typeset-book';

/** 300 dpi at the largest printed size. A letter can fill the page, and other images half of it. */
const PRINT_SIZES_PX: Record<AttachmentKind, number> = {
  letter: 1800,
  photo: 1330,
  keepsake: 1330,
};
/** Leaves one of libuv's four threads for the worker's other jobs. */
const ATTACHMENT_BATCH_SIZE = 3;

/** The progress at which each stage ends. */
const SOURCE_PROGRESS = 0.1;
const ATTACHMENTS_PROGRESS = 0.6;
const TYPESETTING_PROGRESS = 0.95;

async function readPrintCopy(
  storage: MediaStorage,
  { mediaFileId, contentType, kind }: PrintableAttachment,
): Promise<Buffer> {
  const bytes = await buffer(await storage.readObject(mediaFileId));
  if (contentType === PDF_CONTENT_TYPE) return bytes;
  const image = await openImage(bytes);
  return (await image.render({ maxSizePx: PRINT_SIZES_PX[kind] })).bytes;
}

async function writePrintCopies(
  storage: MediaStorage,
  { signal, reportProgress }: ExportRun,
  attachments: PrintableAttachment[],
  outputDirectory: string,
): Promise<void> {
  for (let index = 0; index < attachments.length; index += ATTACHMENT_BATCH_SIZE) {
    signal.throwIfAborted();
    reportProgress(
      SOURCE_PROGRESS + ((ATTACHMENTS_PROGRESS - SOURCE_PROGRESS) * index) / attachments.length,
    );
    await Promise.all(
      attachments.slice(index, index + ATTACHMENT_BATCH_SIZE).map(async (attachment) => {
        const filePath = path.join(outputDirectory, getAttachmentFileName(attachment));
        await writeFile(filePath, await readPrintCopy(storage, attachment));
      }),
    );
  }
}

export async function createBookExport(
  dependencies: ServerDependencies,
  run: ExportRun,
  request: BookRequest,
): Promise<Buffer> {
  const { database, storage } = dependencies;
  const source = await loadBookSource(dependencies, run, request);
  const { photo } = source.person;
  const attachments = source.stories.flatMap((story) => story.attachments);

  return withTemporaryDirectory(async (directory) => {
    try {
      if (photo) {
        await writeFile(
          path.join(directory, PORTRAIT_FILE_NAME),
          await storage.readObject(photo.id),
        );
      }
      await writePrintCopies(storage, run, attachments, directory);
    } catch (error) {
      const fileIds = attachments.map((attachment) => attachment.mediaFileId);
      throw await classifyReadError(database, photo ? [photo.id, ...fileIds] : fileIds, error);
    }

    run.reportProgress(ATTACHMENTS_PROGRESS);
    const pdfPath = await typesetBook(buildBookDocument(source), directory, run.signal);
    run.reportProgress(TYPESETTING_PROGRESS);
    return readFile(pdfPath);
  });
}
