import { createReadStream } from 'node:fs';
import path from 'node:path';
import { ApiError, type StoryMedia } from '@oftentold/contracts';
import { cutMedia } from '../../infrastructure/media/cut-media';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { withTemporaryDirectory } from '../../infrastructure/temporary-directory';
import { writeMediaObject, type WrittenMediaObject } from '../media/media-service';
import { type SignableMedia, signMedia } from '../media/media-urls';
import {
  findClip,
  getRecording,
  insertClipIfAbsent,
  listRecordingFiles,
} from './story-media-repository';
import { lockStory, requireStory, type StoryKey, type StoryState } from './story-repository';
import { sliceWaveform } from './waveform-range';

export async function getStoryMedia(
  dependencies: ServerDependencies,
  userId: string,
  {
    recordingId,
    startMs,
    endMs,
    status,
  }: Pick<StoryState, 'recordingId' | 'startMs' | 'endMs' | 'status'>,
): Promise<StoryMedia> {
  const [{ waveform, measuredDurationMs }, files] = await Promise.all([
    getRecording(dependencies.database, recordingId),
    status === 'uploading' ? [] : listRecordingFiles(dependencies.database, recordingId),
  ]);
  const playbackCopy = files.find((file) => file.role === 'playback');
  const playableFiles = playbackCopy
    ? [playbackCopy]
    : files.filter((file) => file.role === 'segment');
  const poster = files.find((file) => file.role === 'poster');

  return {
    files: playableFiles.map((file) => signMedia(dependencies, userId, file)),
    poster: poster ? signMedia(dependencies, userId, poster) : null,
    startMs,
    endMs,
    waveform:
      waveform && measuredDurationMs
        ? sliceWaveform({
            levels: waveform,
            recordingDurationMs: measuredDurationMs,
            startMs,
            endMs: endMs ?? measuredDurationMs,
          })
        : [],
  };
}

function writeClipObject(
  dependencies: ServerDependencies,
  playbackCopy: SignableMedia,
  story: StoryState,
): Promise<WrittenMediaObject> {
  return dependencies.storage.withLocalFile(playbackCopy.id, (inputPath) =>
    withTemporaryDirectory(async (directory) => {
      const outputPath = path.join(directory, 'clip.mp4');
      await cutMedia({ inputPath, outputPath, startMs: story.startMs, endMs: story.endMs });
      return writeMediaObject(dependencies, createReadStream(outputPath));
    }),
  );
}

/** Returns a file with only this story in it, so that sharing it shares no other part of the recording. */
export async function getOrCreateStoryClip(
  dependencies: ServerDependencies,
  storyKey: StoryKey,
): Promise<SignableMedia> {
  const { database } = dependencies;
  const story = await requireStory(database, storyKey);
  const playbackCopy = (await listRecordingFiles(database, story.recordingId)).find(
    (file) => file.role === 'playback',
  );
  if (!playbackCopy)
    throw new ApiError('story_not_ready', `storyId ${story.id} has no playback copy`);
  if (story.startMs === 0 && story.endMs === null) return playbackCopy;

  const existingClip = await findClip(database, story.id);
  if (existingClip) return existingClip;

  const object = await writeClipObject(dependencies, playbackCopy, story);
  await database.transaction().execute(async (transaction) => {
    const wasSplitConcurrently = (await lockStory(transaction, storyKey)).endMs !== story.endMs;
    if (wasSplitConcurrently) return;
    await insertClipIfAbsent(transaction, {
      ...object,
      ...storyKey,
      role: 'clip',
      contentType: playbackCopy.contentType,
    });
  });
  return getOrCreateStoryClip(dependencies, storyKey);
}
