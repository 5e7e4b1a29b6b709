import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import type { MediaFileRole } from '../../infrastructure/database/tables/media-tables';
import type { NewMediaFile } from '../media/media-repository';
import type { SignableMedia } from '../media/media-urls';

export type RecordingFile = SignableMedia & { role: MediaFileRole };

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

export function findClip(database: Database, storyId: string): Promise<SignableMedia | undefined> {
  return database
    .selectFrom('mediaFiles')
    .select(['id', 'contentType', 'sizeBytes'])
    .where('storyId', '=', storyId)
    .executeTakeFirst();
}

export async function insertClipIfAbsent(database: Database, clip: NewMediaFile): Promise<void> {
  await database
    .insertInto('mediaFiles')
    .values(clip)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteClip(database: Database, storyId: string): Promise<void> {
  await database.deleteFrom('mediaFiles').where('storyId', '=', storyId).execute();
}
