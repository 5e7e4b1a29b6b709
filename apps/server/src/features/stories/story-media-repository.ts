import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import type { MediaFileRole } from '../../infrastructure/database/tables/media-tables';
import type { NewMediaFile } from '../media/media-repository';
import type { SignableMedia } from '../media/media-urls';
import type { StoryRange } from './recording-coverage';

export type RecordingFile = SignableMedia & { role: MediaFileRole };

/** A clip starts with its story. A masked copy keeps the timestamps of the recording. */
export type StoryFileRole = Extract<MediaFileRole, 'clip' | 'masked_copy'>;

export function getRecording(
  database: Database,
  recordingId: string,
): Promise<Selectable<Tables['recordings']>> {
  return database
    .selectFrom('recordings')
    .selectAll()
    .where('id', '=', recordingId)
    .executeTakeFirstOrThrow();
}

export function listRecordingFiles(
  database: Database,
  recordingId: string,
): Promise<RecordingFile[]> {
  return database
    .selectFrom('mediaFiles')
    .select(['id', 'role', 'contentType', 'sizeBytes'])
    .where('recordingId', '=', recordingId)
    .where('completedAt', 'is not', null)
    .orderBy('segmentIndex')
    .execute();
}

/** Omits deleted stories. */
export function listStoryRanges(database: Database, recordingId: string): Promise<StoryRange[]> {
  return database
    .selectFrom('stories')
    .select(['startMs', 'endMs'])
    .where('recordingId', '=', recordingId)
    .where('deletedAt', 'is', null)
    .execute();
}

export function findStoryFile(
  database: Database,
  storyId: string,
  role: StoryFileRole,
): Promise<SignableMedia | undefined> {
  return database
    .selectFrom('mediaFiles')
    .select(['id', 'contentType', 'sizeBytes'])
    .where('storyId', '=', storyId)
    .where('role', '=', role)
    .executeTakeFirst();
}

export async function insertStoryFileIfAbsent(
  database: Database,
  file: NewMediaFile,
): Promise<void> {
  await database
    .insertInto('mediaFiles')
    .values(file)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteStoryFiles(database: Database, storyId: string): Promise<void> {
  await database.deleteFrom('mediaFiles').where('storyId', '=', storyId).execute();
}
