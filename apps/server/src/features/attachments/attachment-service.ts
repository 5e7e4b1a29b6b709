import {
  ApiError,
  type Attachment,
  type AttachmentDetails,
  canDeleteAttachment,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS_PER_STORY,
  PDF_CONTENT_TYPE,
  type SignedMedia,
  type UploadDeclaration,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { signMedia } from '../media/media-urls';
import { lockStory, requireStory } from '../stories/story-repository';
import {
  type AttachmentFileRow,
  type AttachmentKey,
  type AttachmentRow,
  deleteAttachmentRow,
  deleteIncompleteAttachments,
  findAttachment,
  findOriginalFile,
  insertAttachment,
  listAttachmentFiles,
  listStoryAttachments,
  updateAttachmentRow,
} from './attachment-repository';

/** A phone that returns later declares the attachment again. */
const INCOMPLETE_ATTACHMENT_RETENTION_DAYS = 30;

interface AttachmentDeclaration extends AttachmentDetails {
  id: string;
  storyId: string;
  file: UploadDeclaration;
}

async function requireAttachment(database: Database, key: AttachmentKey): Promise<AttachmentRow> {
  const attachment = await findAttachment(database, key);
  if (!attachment) throw new ApiError('not_found', `No attachment has id ${key.attachmentId}`);
  return attachment;
}

export async function createAttachment(
  database: Database,
  { familyId, userId }: MemberActor,
  { file, ...fields }: AttachmentDeclaration,
): Promise<{ isFileComplete: boolean }> {
  const { id: attachmentId, storyId } = fields;
  if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new ApiError(
      'attachment_too_large',
      `sizeBytes ${file.sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
    );
  }

  return database.transaction().execute(async (transaction) => {
    await lockStory(transaction, { familyId, storyId });
    const attachments = await listStoryAttachments(transaction, { familyId, storyId });

    if (attachments.some(({ id, createdBy }) => id === attachmentId && createdBy === userId)) {
      const original = await findOriginalFile(transaction, attachmentId);
      // The phone deletes its copy on `isFileComplete`, so only the same bytes count as a repeat.
      if (original?.id === file.id && original.sha256 === file.sha256) {
        return { isFileComplete: original.completedAt !== null };
      }
    }
    if (attachments.length >= MAX_ATTACHMENTS_PER_STORY) {
      throw new ApiError(
        'limit_exceeded',
        `storyId ${storyId} has MAX_ATTACHMENTS_PER_STORY ${MAX_ATTACHMENTS_PER_STORY} attachments`,
      );
    }

    const isInserted = await insertAttachment(
      transaction,
      { ...fields, familyId, createdBy: userId },
      { ...file, familyId, attachmentId, role: 'attachment_original', uploadedBy: userId },
    );
    if (!isInserted) {
      throw new ApiError('invalid_request', `id ${attachmentId} or file.id ${file.id} is in use`);
    }
    return { isFileComplete: false };
  });
}

/** An image's original is never signed, because it can hold the GPS position of a home. */
function signAttachmentFiles(
  dependencies: ServerDependencies,
  userId: string,
  files: AttachmentFileRow[],
): Pick<Attachment, 'file' | 'thumbnail'> {
  function signFile(isSelected: (file: AttachmentFileRow) => boolean): SignedMedia | null {
    const file = files.find(isSelected);
    return file ? signMedia(dependencies, userId, file) : null;
  }
  return {
    file: signFile(
      ({ role, contentType }) => role === 'attachment_display' || contentType === PDF_CONTENT_TYPE,
    ),
    thumbnail: signFile(({ role }) => role === 'attachment_thumbnail'),
  };
}

export async function listAttachments(
  dependencies: ServerDependencies,
  actor: MemberActor,
  storyId: string,
): Promise<Attachment[]> {
  const { database } = dependencies;
  const storyKey = { familyId: actor.familyId, storyId };
  await requireStory(database, storyKey);
  const rows = await listStoryAttachments(database, storyKey);
  const readyIds = rows.filter(({ status }) => status === 'ready').map(({ id }) => id);
  const files = await listAttachmentFiles(database, readyIds);

  return rows
    .filter(({ status }) => status !== 'uploading')
    .map((row) => ({
      ...row,
      ...signAttachmentFiles(
        dependencies,
        actor.userId,
        files.filter(({ attachmentId }) => attachmentId === row.id),
      ),
      canDelete: canDeleteAttachment(actor, row),
      createdAt: row.createdAt.toISOString(),
    }));
}

export async function updateAttachment(
  database: Database,
  key: AttachmentKey,
  details: Partial<AttachmentDetails>,
): Promise<void> {
  await requireAttachment(database, key);
  if (Object.keys(details).length > 0)
    await updateAttachmentRow(database, key.attachmentId, details);
}

export async function deleteAttachment(
  database: Database,
  actor: MemberActor,
  attachmentId: string,
): Promise<void> {
  const attachment = await requireAttachment(database, { familyId: actor.familyId, attachmentId });
  if (!canDeleteAttachment(actor, attachment)) {
    throw new ApiError(
      'not_permitted',
      `userId ${actor.userId} cannot delete attachmentId ${attachmentId}`,
    );
  }
  await deleteAttachmentRow(database, attachmentId);
}

export function purgeAbandonedAttachments({ database, clock }: ServerDependencies): Promise<void> {
  const cutoff = dayjs(clock.getNow()).subtract(INCOMPLETE_ATTACHMENT_RETENTION_DAYS, 'day');
  return deleteIncompleteAttachments(database, cutoff.toDate());
}
