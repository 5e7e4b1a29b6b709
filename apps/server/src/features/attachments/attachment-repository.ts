import type { AttachmentStatus, StoryOwnership } from '@oftentold/contracts';
import type { Insertable, Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import type { StoryKey } from '../stories/story-repository';

export interface AttachmentKey {
  familyId: string;
  attachmentId: string;
}

export type AttachmentRow = Selectable<Tables['attachments']> & StoryOwnership;
export type AttachmentFileRow = Selectable<Tables['mediaFiles']>;

/** Omits the attachments of deleted stories. */
function selectAttachments(
  database: Database,
  familyId: string,
): SelectQueryBuilder<Tables, 'attachments' | 'stories' | 'persons', AttachmentRow> {
  return database
    .selectFrom('attachments')
    .innerJoin('stories', 'stories.id', 'attachments.storyId')
    .innerJoin('persons', 'persons.id', 'stories.tellerPersonId')
    .selectAll('attachments')
    .select(['stories.recordedByUserId', 'persons.linkedUserId as tellerUserId'])
    .where('attachments.familyId', '=', familyId)
    .where('stories.deletedAt', 'is', null);
}

export function findAttachment(
  database: Database,
  { familyId, attachmentId }: AttachmentKey,
): Promise<AttachmentRow | undefined> {
  return selectAttachments(database, familyId)
    .where('attachments.id', '=', attachmentId)
    .executeTakeFirst();
}

export function listStoryAttachments(
  database: Database,
  { familyId, storyId }: StoryKey,
): Promise<AttachmentRow[]> {
  return selectAttachments(database, familyId)
    .where('attachments.storyId', '=', storyId)
    .orderBy('attachments.createdAt')
    .execute();
}

export async function listAttachmentFiles(
  database: Database,
  attachmentIds: string[],
): Promise<AttachmentFileRow[]> {
  if (attachmentIds.length === 0) return [];
  return database
    .selectFrom('mediaFiles')
    .selectAll()
    .where('attachmentId', 'in', attachmentIds)
    .execute();
}

export function findOriginalFile(
  database: Database,
  attachmentId: string,
): Promise<AttachmentFileRow | undefined> {
  return database
    .selectFrom('mediaFiles')
    .selectAll()
    .where('attachmentId', '=', attachmentId)
    .where('role', '=', 'attachment_original')
    .executeTakeFirst();
}

/** Returns false, and the caller rolls back, when either id is in use. */
export async function insertAttachment(
  transaction: Database,
  attachment: Insertable<Tables['attachments']>,
  originalFile: Insertable<Tables['mediaFiles']>,
): Promise<boolean> {
  const insertedAttachment = await transaction
    .insertInto('attachments')
    .values(attachment)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedAttachment) return false;

  const insertedFile = await transaction
    .insertInto('mediaFiles')
    .values(originalFile)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedFile !== undefined;
}

export async function updateAttachmentRow(
  database: Database,
  attachmentId: string,
  values: Updateable<Tables['attachments']>,
): Promise<void> {
  await database.updateTable('attachments').set(values).where('id', '=', attachmentId).execute();
}

/** Returns false when the attachment is gone or its status is not `from`. */
export async function changeAttachmentStatus(
  database: Database,
  attachmentId: string,
  { from, to }: { from: AttachmentStatus; to: AttachmentStatus },
): Promise<boolean> {
  const result = await database
    .updateTable('attachments')
    .set({ status: to })
    .where('id', '=', attachmentId)
    .where('status', '=', from)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export async function setFileContentType(
  database: Database,
  mediaFileId: string,
  contentType: string,
): Promise<void> {
  await database
    .updateTable('mediaFiles')
    .set({ contentType })
    .where('id', '=', mediaFileId)
    .execute();
}

export async function deleteAttachmentRow(database: Database, attachmentId: string): Promise<void> {
  await database.deleteFrom('attachments').where('id', '=', attachmentId).execute();
}

export async function deleteIncompleteAttachments(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('attachments')
    .where('status', '=', 'uploading')
    .where('createdAt', '<', createdBefore)
    .execute();
}
