import type { Story } from '@oftentold/contracts';
import { z } from 'zod';
import type { FileStore } from '../../infrastructure/platform/core-services';
import { parseStoredJson } from '../../infrastructure/storage/parse-stored-json';
import { getDownloadFileName } from '../story/media-downloads';

const INDEX_FILE_NAME = 'index.json';
/** The free space that a download reserves for recordings. */
const RESERVED_BYTES = 200 * 1024 * 1024;

const downloadIndexSchema = z.object({ version: z.literal(1), storyIds: z.array(z.string()) });

export class InsufficientStorageError extends Error {
  constructor(sizeBytes: number, freeBytes: number) {
    super(`sizeBytes ${sizeBytes} plus RESERVED_BYTES exceeds freeBytes ${freeBytes}`);
    this.name = 'InsufficientStorageError';
  }
}

export async function readDownloadedStoryIds(
  fileStore: FileStore,
  directory: string,
): Promise<string[]> {
  const text = await fileStore.readText(`${directory}/${INDEX_FILE_NAME}`);
  return parseStoredJson(downloadIndexSchema, text)?.storyIds ?? [];
}

interface BookDownloadInput {
  storyIds: string[];
  outputDirectory: string;
  fileStore: FileStore;
  signal: AbortSignal;
  fetchStory(storyId: string): Promise<Story>;
  resolveMediaUrl(relativeUrl: string): string;
  onStoryStart(storyIndex: number): void;
}

/** Downloads the missing files of `storyIds`, then removes files that none of them uses. */
export async function downloadBookAudio(input: BookDownloadInput): Promise<void> {
  const { storyIds, outputDirectory, fileStore, signal } = input;
  const downloadedIds = new Set(await readDownloadedStoryIds(fileStore, outputDirectory));
  const usedFileNames = new Set([INDEX_FILE_NAME]);

  for (const [storyIndex, storyId] of storyIds.entries()) {
    input.onStoryStart(storyIndex);
    const { media } = await input.fetchStory(storyId);
    for (const file of media.files) {
      const fileName = getDownloadFileName(file);
      const path = `${outputDirectory}/${fileName}`;
      usedFileNames.add(fileName);
      if ((await fileStore.getSize(path)) === file.sizeBytes) continue;
      const freeBytes = await fileStore.getFreeBytes();
      if (file.sizeBytes + RESERVED_BYTES > freeBytes) {
        throw new InsufficientStorageError(file.sizeBytes, freeBytes);
      }
      await fileStore.downloadFile(input.resolveMediaUrl(file.url), path, { signal });
    }
    downloadedIds.add(storyId);
    const index = { version: 1, storyIds: storyIds.filter((id) => downloadedIds.has(id)) };
    await fileStore.writeText(`${outputDirectory}/${INDEX_FILE_NAME}`, JSON.stringify(index));
  }

  for (const fileName of await fileStore.listEntries(outputDirectory)) {
    if (!usedFileNames.has(fileName)) await fileStore.removePath(`${outputDirectory}/${fileName}`);
  }
}
