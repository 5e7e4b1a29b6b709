import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { PLANS } from '@oftentold/contracts';
import { insertMediaFile, type NewMediaFile } from '../features/media/media-repository';
import { writeMediaObject } from '../features/media/media-service';
import { getRecording } from '../features/stories/story-media-repository';
import type { Database } from '../infrastructure/database/database';
import type { MediaFileRole } from '../infrastructure/database/tables/media-tables';
import { writePlaybackCopy } from '../infrastructure/media/playback-copy';
import { writePoster } from '../infrastructure/media/poster';
import { probeRecording, type ProbedRecording } from '../infrastructure/media/recording-probe';
import { calculateWaveform } from '../infrastructure/media/waveform';
import type { ServerDependencies } from '../infrastructure/server-dependencies';
import type { MediaStorage } from '../infrastructure/storage/media-storage';
import {
  cancelCharge,
  findMediaRejection,
  type RecordingRow,
  saveMeasurement,
} from './recording-measurement';

// One minute more than any plan covers, so a recording that is cut off here is never processed.
const MAX_DECODED_DURATION_MS =
  (Math.max(...Object.values(PLANS).map((plan) => plan.monthlyMinutes)) + 1) * 60_000;

/** The whole recording as a headerless 16 kHz mono file. */
export interface SpeechAudio {
  path: string;
  durationMs: number;
}

interface Workspace {
  directory: string;
  signal: AbortSignal;
}

/**
 * Decodes the segments and calls `useSpeechAudio`. The first run also corrects the charge, and stores
 * the playback copy, poster and waveform while `useSpeechAudio` runs. Returns null, without calling
 * it, when the recorder's plan cannot cover the recording.
 */
export async function withPreparedRecording<Result>(
  dependencies: ServerDependencies,
  { recordingId, workspace }: { recordingId: string; workspace: Workspace },
  useSpeechAudio: (speechAudio: SpeechAudio) => Promise<Result>,
): Promise<Result | null> {
  const { database, storage } = dependencies;
  const recording = await getRecording(database, recordingId);
  if (await isStillAwaitingQuota(dependencies, recording)) return null;

  const segmentIds = await listMediaFileIds(database, recordingId, 'segment');
  return withLocalFiles(storage, segmentIds, async (segmentPaths) => {
    const speechAudioPath = join(workspace.directory, 'speech.pcm');
    const media = await probeRecording({
      segmentPaths,
      speechAudioPath,
      maxDurationMs: MAX_DECODED_DURATION_MS,
      signal: workspace.signal,
    });
    const speechAudio = { path: speechAudioPath, durationMs: media.durationMs };
    const isPrepared = await hasPlaybackCopy(database, recordingId);

    const rejection = findMediaRejection(media);
    if (rejection && !isPrepared) await cancelCharge(dependencies, recording);
    if (rejection) throw rejection;
    if (isPrepared) return useSpeechAudio(speechAudio);

    const mediaType = media.hasVideo ? 'video' : 'audio';
    const isCovered = await saveMeasurement(dependencies, recording, {
      durationMs: media.durationMs,
      mediaType,
    });
    if (!isCovered) return null;
    const storagePromise = storePlaybackMedia(
      dependencies,
      { recording, media, speechAudio },
      workspace,
    );
    const result = useSpeechAudio(speechAudio);
    // Both run to their end, so that the failure of one does not lose the other's output.
    await Promise.allSettled([storagePromise, result]);
    await storagePromise;
    return result;
  });
}

/** Uses the stored measurement, so that waiting does not decode the media again. */
async function isStillAwaitingQuota(
  dependencies: ServerDependencies,
  recording: RecordingRow,
): Promise<boolean> {
  const { isAwaitingQuota, measuredDurationMs: durationMs, mediaType } = recording;
  if (!isAwaitingQuota || durationMs === null) return false;
  return !(await saveMeasurement(dependencies, recording, { durationMs, mediaType }));
}

async function storePlaybackMedia(
  dependencies: ServerDependencies,
  {
    recording,
    media,
    speechAudio,
  }: { recording: RecordingRow; media: ProbedRecording; speechAudio: SpeechAudio },
  { directory, signal }: Workspace,
): Promise<void> {
  const files: NewMediaFile[] = [];
  async function writeObject(
    path: string,
    role: MediaFileRole,
    contentType: string,
  ): Promise<void> {
    const object = await writeMediaObject(dependencies, createReadStream(path));
    files.push({
      ...object,
      role,
      contentType,
      familyId: recording.familyId,
      recordingId: recording.id,
    });
  }

  const playbackPath = join(directory, 'playback.mp4');
  await writePlaybackCopy(media, playbackPath, signal);
  await writeObject(playbackPath, 'playback', media.hasVideo ? 'video/mp4' : 'audio/mp4');
  if (media.hasVideo) {
    const posterPath = join(directory, 'poster.jpg');
    await writePoster({ path: playbackPath, durationMs: media.durationMs }, posterPath);
    await writeObject(posterPath, 'poster', 'image/jpeg');
  }
  const waveform = await calculateWaveform(speechAudio.path, speechAudio.durationMs);

  await dependencies.database.transaction().execute(async (transaction) => {
    // The update also locks the recording against a concurrent job that stores the same files.
    await transaction
      .updateTable('recordings')
      .set({ waveform })
      .where('id', '=', recording.id)
      .execute();
    if (await hasPlaybackCopy(transaction, recording.id)) return;
    for (const file of files) await insertMediaFile(transaction, file);
  });
}

async function hasPlaybackCopy(database: Database, recordingId: string): Promise<boolean> {
  return (await listMediaFileIds(database, recordingId, 'playback')).length > 0;
}

async function listMediaFileIds(
  database: Database,
  recordingId: string,
  role: MediaFileRole,
): Promise<string[]> {
  const files = await database
    .selectFrom('mediaFiles')
    .select('id')
    .where('recordingId', '=', recordingId)
    .where('role', '=', role)
    .orderBy('segmentIndex')
    .execute();
  return files.map((file) => file.id);
}

function withLocalFiles<Result>(
  storage: MediaStorage,
  [key, ...otherKeys]: string[],
  use: (paths: string[]) => Promise<Result>,
): Promise<Result> {
  if (key === undefined) return use([]);
  return storage.withLocalFile(key, (path) =>
    withLocalFiles(storage, otherKeys, (otherPaths) => use([path, ...otherPaths])),
  );
}
