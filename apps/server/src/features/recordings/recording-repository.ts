import type { RecordingInput, StoryStatus } from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

export interface StoredRecording {
  familyId: string;
  chargedUserId: string | null;
  status: StoryStatus;
  deletedAt: Date | null;
}

interface StoredSegment {
  id: string;
  sha256: string;
  completedAt: Date | null;
}

export interface NewRecording extends RecordingInput {
  familyId: string;
  userId: string;
  createdAt: Date;
}

/** Held until the transaction ends. It is advisory because the recording's row may not exist yet. */
export async function lockRecording(transaction: Database, recordingId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${recordingId}::uuid::text, 0))`.execute(
    transaction,
  );
}

/** Returns the recording with the state of its first story, which can be on a partial copy. */
export function findRecording(
  database: Database,
  recordingId: string,
): Promise<StoredRecording | undefined> {
  return database
    .selectFrom('recordings')
    .innerJoin('stories', (join) =>
      join.on((builder) =>
        builder(
          'stories.recordingId',
          '=',
          builder.fn.coalesce('recordings.partialRecordingId', 'recordings.id'),
        ),
      ),
    )
    .select(['recordings.familyId', 'chargedUserId', 'status', 'deletedAt'])
    .where('recordings.id', '=', recordingId)
    .orderBy('startMs')
    .executeTakeFirst();
}

export function listSegments(database: Database, recordingId: string): Promise<StoredSegment[]> {
  return database
    .selectFrom('mediaFiles')
    .select(['id', 'sha256', 'completedAt'])
    .where('recordingId', '=', recordingId)
    .where('role', '=', 'segment')
    .orderBy('segmentIndex')
    .execute();
}

export async function updateIncompleteSegmentChecksum(
  database: Database,
  { id, sha256 }: { id: string; sha256: string },
): Promise<void> {
  await database
    .updateTable('mediaFiles')
    .set({ sha256 })
    .where('id', '=', id)
    .where('completedAt', 'is', null)
    .execute();
}

/** The row stays locked until the transaction ends, so the person cannot be deleted meanwhile. */
export async function lockTeller(
  transaction: Database,
  { familyId, tellerPersonId }: { familyId: string; tellerPersonId: string },
): Promise<boolean> {
  const person = await transaction
    .selectFrom('persons')
    .select('id')
    .where('familyId', '=', familyId)
    .where('id', '=', tellerPersonId)
    .forKeyShare()
    .executeTakeFirst();
  return person !== undefined;
}

export async function insertRecording(database: Database, recording: NewRecording): Promise<void> {
  const { id, familyId, userId, mediaType, durationSec, title, createdAt } = recording;
  await database
    .insertInto('recordings')
    .values({
      id,
      familyId,
      chargedUserId: userId,
      mediaType,
      declaredDurationSec: durationSec,
      createdAt,
    })
    .execute();
  await database
    .insertInto('stories')
    .values({
      id,
      familyId,
      recordingId: id,
      durationSec,
      tellerPersonId: recording.tellerPersonId,
      recordedByUserId: userId,
      promptId: recording.promptId,
      promptText: recording.promptText,
      status: 'uploading',
      title: title ?? '',
      titleSource: title === null ? 'ai' : 'user',
      createdAt,
    })
    .execute();
  await database
    .insertInto('mediaFiles')
    .values(
      recording.segments.map((segment, segmentIndex) => ({
        ...segment,
        familyId,
        role: 'segment' as const,
        recordingId: id,
        segmentIndex,
        uploadedBy: userId,
        createdAt,
      })),
    )
    .execute();
}

/** Returns the ids of the stories that changed. `deletedAt` is left as it is. */
export async function markStoriesProcessing(
  database: Database,
  recordingId: string,
): Promise<string[]> {
  const stories = await database
    .updateTable('stories')
    .set({ status: 'processing' })
    .where('recordingId', '=', recordingId)
    .where('status', '=', 'uploading')
    .returning('id')
    .execute();
  return stories.map((story) => story.id);
}
