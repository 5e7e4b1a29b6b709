import { createReadStream } from 'node:fs';
import path from 'node:path';
import { ApiError } from '@oftentold/contracts';
import { cutMedia, type MediaCut } from '../../infrastructure/media/cut-media';
import { writeMaskedCopy } from '../../infrastructure/media/masked-copy';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { MediaStorage } from '../../infrastructure/storage/media-storage';
import { withTemporaryDirectory } from '../../infrastructure/temporary-directory';
import { writeMediaObject } from '../media/media-service';
import type { SignableMedia } from '../media/media-urls';
import { isRecordingCovered, type StoryRange } from './recording-coverage';
import {
  findStoryFile,
  insertStoryFileIfAbsent,
  listRecordingFiles,
  type StoryFileRole,
} from './story-media-repository';
import { lockStory, requireStory, type StoryKey } from './story-repository';

const FILE_WRITERS: Record<StoryFileRole, (cut: MediaCut) => Promise<void>> = {
  clip: cutMedia,
  masked_copy: writeMaskedCopy,
};

/** Describes a file that holds one story of a split recording and nothing of the others. */
interface StoryFileSource extends StoryRange {
  role: StoryFileRole;
  playbackCopy: SignableMedia;
}

type StoryFileRequest = StoryFileSource & StoryKey;

const pendingWritesByKey = new Map<string, Promise<void>>();

/** Calls `use` with the path of a temporary file. */
export function withStoryFile<Result>(
  storage: MediaStorage,
  { role, playbackCopy, startMs, endMs }: StoryFileSource,
  use: (filePath: string) => Promise<Result>,
): Promise<Result> {
  return storage.withLocalFile(playbackCopy.id, (inputPath) =>
    withTemporaryDirectory(async (directory) => {
      const outputPath = path.join(directory, 'story.mp4');
      await FILE_WRITERS[role]({ inputPath, outputPath, startMs, endMs });
      return use(outputPath);
    }),
  );
}

async function storeStoryFile(
  dependencies: ServerDependencies,
  request: StoryFileRequest,
): Promise<void> {
  const { familyId, storyId, role, playbackCopy } = request;
  const object = await withStoryFile(dependencies.storage, request, (filePath) =>
    writeMediaObject(dependencies, createReadStream(filePath)),
  );
  await dependencies.database.transaction().execute(async (transaction) => {
    const wasSplitConcurrently = (await lockStory(transaction, request)).endMs !== request.endMs;
    if (wasSplitConcurrently) return;
    const { contentType } = playbackCopy;
    await insertStoryFileIfAbsent(transaction, { ...object, familyId, storyId, role, contentType });
  });
}

/** A client repeats a slow request, which must not start the same work again. */
function storeStoryFileOnce(
  dependencies: ServerDependencies,
  request: StoryFileRequest,
): Promise<void> {
  const key = `${request.role}:${request.storyId}`;
  const pendingWrite =
    pendingWritesByKey.get(key) ??
    storeStoryFile(dependencies, request).finally(() => pendingWritesByKey.delete(key));
  pendingWritesByKey.set(key, pendingWrite);
  return pendingWrite;
}

/** Returns a file with only this story in it. For an unsplit story, that is the playback copy. */
export async function getOrCreateStoryFile(
  dependencies: ServerDependencies,
  storyKey: StoryKey,
  role: StoryFileRole,
): Promise<SignableMedia> {
  const { database } = dependencies;
  const story = await requireStory(database, storyKey);
  const recordingFiles = await listRecordingFiles(database, story.recordingId);
  const playbackCopy = recordingFiles.find((file) => file.role === 'playback');
  if (!playbackCopy) {
    throw new ApiError('story_not_ready', `storyId ${story.id} has no playback copy`);
  }
  if (isRecordingCovered([story])) return playbackCopy;

  const existingFile = await findStoryFile(database, story.id, role);
  if (existingFile) return existingFile;

  const { startMs, endMs } = story;
  await storeStoryFileOnce(dependencies, { ...storyKey, role, playbackCopy, startMs, endMs });
  return getOrCreateStoryFile(dependencies, storyKey, role);
}
