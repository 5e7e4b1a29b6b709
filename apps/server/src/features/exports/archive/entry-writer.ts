import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { PDF_CONTENT_TYPE, SEGMENT_FILE_EXTENSIONS } from '@oftentold/contracts';
import type { ServerDependencies } from '../../../infrastructure/server-dependencies';
import type { SignableMedia } from '../../media/media-urls';
import { isRecordingCovered, type StoryRange } from '../../stories/recording-coverage';
import { withStoryFile } from '../../stories/story-file-service';
import { removeAttachmentLocation } from './location/attachment-location';
import { withSanitizedRecording } from './location/recording-location';
import { RemuxError } from './location/remux';
import type { AddZipEntry, ZipEntry } from './zip-stream';

const FILE_EXTENSIONS: Record<string, string> = {
  ...SEGMENT_FILE_EXTENSIONS,
  [PDF_CONTENT_TYPE]: 'pdf',
  'image/avif': 'avif',
  'image/gif': 'gif',
  'image/heic': 'heic',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/tiff': 'tif',
  'image/webp': 'webp',
};

/** Each method resolves to the entry's path. The extension of `file`'s type is added to `basePath`. */
export interface EntryWriter {
  addText(path: string, content: string | Iterable<string | Uint8Array>): Promise<string>;
  /** For the files that the server made, which hold no metadata. */
  addCopy(basePath: string, file: SignableMedia): Promise<string>;
  addStoryClip(basePath: string, playbackCopy: SignableMedia, range: StoryRange): Promise<string>;
  addAttachmentOriginal(basePath: string, file: SignableMedia): Promise<string>;
  /** Adds nothing, and resolves to null, when a damaged file's metadata cannot be removed. */
  addRecordingOriginal(basePath: string, file: SignableMedia): Promise<string | null>;
}

export function createEntryWriter(
  { storage, logger }: ServerDependencies,
  addEntry: AddZipEntry,
): EntryWriter {
  async function addMedia(
    basePath: string,
    { contentType }: SignableMedia,
    content: ZipEntry['content'],
  ): Promise<string> {
    const path = `${basePath}.${FILE_EXTENSIONS[contentType] ?? 'bin'}`;
    await addEntry({ path, content, isCompressed: false });
    return path;
  }

  async function addCopy(basePath: string, file: SignableMedia): Promise<string> {
    const content = await storage.readObject(file.id);
    return addMedia(basePath, file, content).finally(() => content.destroy());
  }

  return {
    addCopy,

    async addText(path, content): Promise<string> {
      await addEntry({ path, content, isCompressed: true });
      return path;
    },

    addStoryClip(basePath, playbackCopy, { startMs, endMs }): Promise<string> {
      if (isRecordingCovered([{ startMs, endMs }])) return addCopy(basePath, playbackCopy);
      return withStoryFile(storage, { role: 'clip', playbackCopy, startMs, endMs }, (filePath) =>
        addMedia(basePath, playbackCopy, createReadStream(filePath)),
      );
    },

    async addAttachmentOriginal(basePath, file): Promise<string> {
      const bytes = await storage.withLocalFile(file.id, (filePath) => readFile(filePath));
      return addMedia(basePath, file, await removeAttachmentLocation(bytes));
    },

    async addRecordingOriginal(basePath, file): Promise<string | null> {
      try {
        return await storage.withLocalFile(file.id, (filePath) =>
          withSanitizedRecording(filePath, (content) => addMedia(basePath, file, content)),
        );
      } catch (error) {
        if (!(error instanceof RemuxError)) throw error;
        logger.warn({ err: error, mediaFileId: file.id }, 'Original omitted from an archive');
        return null;
      }
    },
  };
}
