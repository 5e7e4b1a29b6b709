import { type Selectable, sql } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export type SegmentRow = Selectable<Tables['mediaFiles']>;

/** Lists the uploads that have had no request since `cutoff`, or whose uploader is not a member. */
export async function listAbandonedRecordingIds(
  database: Database,
  cutoff: Date,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select recordings.id
    from recordings join stories on stories.recording_id = recordings.id
    where recordings.id in (select recording_id from media_files where completed_at is null)
      and status = 'uploading'
      and not (
        exists (
          select from memberships where family_id = recordings.family_id and user_id = charged_user_id
        ) and exists (
          select from media_files left join upload_locks on media_file_id = media_files.id
          where recording_id = recordings.id
            and greatest(media_files.created_at, completed_at, last_request_at) >= ${cutoff}
        )
      )
  `.execute(database);
  return rows.map((recording) => recording.id);
}

export function listSegmentRows(database: Database, recordingId: string): Promise<SegmentRow[]> {
  return database
    .selectFrom('mediaFiles')
    .selectAll()
    .where('recordingId', '=', recordingId)
    .where('role', '=', 'segment')
    .orderBy('segmentIndex')
    .execute();
}

export async function hasUploadingStory(database: Database, recordingId: string): Promise<boolean> {
  const story = await database
    .selectFrom('stories')
    .select('id')
    .where('recordingId', '=', recordingId)
    .where('status', '=', 'uploading')
    .executeTakeFirst();
  return story !== undefined;
}

/**
 * Inserts the partial recording and moves the story and the charge to it. The usage entry of
 * `recordingId` stays at 0 s, because it marks that id as used.
 */
export async function insertPartialRecording(
  transaction: Database,
  { recordingId, partialRecordingId }: { recordingId: string; partialRecordingId: string },
): Promise<void> {
  const statements = [
    sql`insert into recordings (id, is_partial, family_id, charged_user_id, media_type, declared_duration_sec, created_at)
        select ${partialRecordingId}, true, family_id, charged_user_id, media_type, declared_duration_sec, created_at
        from recordings where id = ${recordingId}`,
    sql`update recordings set partial_recording_id = ${partialRecordingId} where id = ${recordingId}`,
    sql`update stories set recording_id = ${partialRecordingId} where recording_id = ${recordingId}`,
    sql`insert into usage_entries (recording_id, purchaser_user_id, seat_index, duration_sec, media_type, charged_at)
        select ${partialRecordingId}, purchaser_user_id, seat_index, duration_sec, media_type, charged_at
        from usage_entries where recording_id = ${recordingId}`,
    sql`update usage_entries set duration_sec = 0 where recording_id = ${recordingId}`,
  ];
  for (const statement of statements) await statement.execute(transaction);
}

/**
 * Reverses `insertPartialRecording` when the upload completes after all, and sets the stories'
 * status to `uploading`. A partial recording is a prefix of the complete one, so their time ranges
 * stay valid. Does nothing for a recording without a partial one.
 */
export async function replacePartialRecording(
  transaction: Database,
  recordingId: string,
): Promise<void> {
  const { partialRecordingId, declaredDurationSec } = await transaction
    .selectFrom('recordings')
    .select(['partialRecordingId', 'declaredDurationSec'])
    .where('id', '=', recordingId)
    .executeTakeFirstOrThrow();
  if (partialRecordingId === null) return;

  const storyIds = sql`(select id from stories where recording_id = ${recordingId})`;
  const statements = [
    sql`update stories
        set recording_id = ${recordingId}, status = 'uploading', progress_percent = 0, failure_code = null
        where recording_id = ${partialRecordingId}`,
    sql`delete from processing_runs where story_id in ${storyIds}`,
    sql`delete from media_files where story_id in ${storyIds}`,
    sql`update usage_entries set duration_sec = ${declaredDurationSec} where recording_id = ${recordingId}`,
    sql`delete from usage_entries where recording_id = ${partialRecordingId}`,
    sql`update recordings set partial_recording_id = null where id = ${recordingId}`,
    sql`delete from recordings where id = ${partialRecordingId}`,
  ];
  for (const statement of statements) await statement.execute(transaction);
}
