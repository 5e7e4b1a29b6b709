import type { StoryMedia } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { MAX_POSTER_TIME_MS } from '../../infrastructure/media/poster';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { type SignableMedia, signMedia } from '../media/media-urls';
import { isRecordingCovered } from './recording-coverage';
import { getOrCreateStoryFile } from './story-file-service';
import {
  getRecording,
  listRecordingFiles,
  listStoryRanges,
  type RecordingFile,
} from './story-media-repository';
import type { StoryKey, StoryState } from './story-repository';
import { sliceWaveform } from './waveform-range';

type MediaStory = Pick<StoryState, 'id' | 'recordingId' | 'startMs' | 'endMs' | 'status'>;

async function hasDeletedPart(database: Database, story: MediaStory): Promise<boolean> {
  if (isRecordingCovered([story])) return false;
  return !isRecordingCovered(await listStoryRanges(database, story.recordingId));
}

function selectRecordingFiles(files: RecordingFile[]): SignableMedia[] {
  const playbackCopy = files.find((file) => file.role === 'playback');
  return playbackCopy ? [playbackCopy] : files.filter((file) => file.role === 'segment');
}

function containsPosterFrame({ startMs, endMs }: MediaStory): boolean {
  return startMs === 0 && (endMs ?? Infinity) > MAX_POSTER_TIME_MS;
}

/** While another part of the recording is deleted, the story gets a masked copy of its own. */
export async function getStoryMedia(
  dependencies: ServerDependencies,
  userId: string,
  story: MediaStory,
): Promise<StoryMedia> {
  const { database } = dependencies;
  const { id: storyId, recordingId, startMs, endMs } = story;
  const [{ familyId, isPartial, waveform, measuredDurationMs }, files, needsMasking] =
    await Promise.all([
      getRecording(database, recordingId),
      story.status === 'uploading' ? [] : listRecordingFiles(database, recordingId),
      hasDeletedPart(database, story),
    ]);

  const playableFiles = needsMasking
    ? [await getOrCreateStoryFile(dependencies, { familyId, storyId }, 'masked_copy')]
    : selectRecordingFiles(files);
  const poster = files.find((file) => file.role === 'poster');
  const canShowPoster = !needsMasking || containsPosterFrame(story);

  return {
    files: playableFiles.map((file) => signMedia(dependencies, userId, file)),
    poster: poster && canShowPoster ? signMedia(dependencies, userId, poster) : null,
    startMs,
    endMs,
    isPartial,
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

/** Returns a file that starts and ends with the story, so that sharing it shares no other part. */
export function getOrCreateStoryClip(
  dependencies: ServerDependencies,
  storyKey: StoryKey,
): Promise<SignableMedia> {
  return getOrCreateStoryFile(dependencies, storyKey, 'clip');
}
