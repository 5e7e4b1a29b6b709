import {
  ApiError,
  type Attachment,
  canDeleteAttachment,
  MAX_ATTACHMENT_BYTES,
  PDF_CONTENT_TYPE,
} from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import { type HandlerInput, type Handlers, requireEntity } from './handler';
import { addMediaFile, signMediaFile } from './media-files';
import { defineStateSlice, type InFamily, type ServerState, type StoredMediaFile } from './state';
import { getStoryOwnership, requireActiveStory } from './story-handlers';
import { declareUpload } from './upload-handlers';

type StoredAttachment = InFamily<Omit<Attachment, 'canDelete'>> & { createdBy: string | null };
type Actor = HandlerInput<'listAttachments'>['actor'];

export const getAttachments = defineStateSlice((): StoredAttachment[] => []);

function signFiles(state: ServerState, file: StoredMediaFile) {
  const signedFile = signMediaFile(state, file);
  return { file: signedFile, thumbnail: file.contentType === PDF_CONTENT_TYPE ? null : signedFile };
}

/** Adds a ready photo, or a ready PDF when `contentType` says so. */
export function addAttachment(
  state: ServerState,
  familyId: string,
  {
    contentType = 'image/jpeg',
    ...fields
  }: Partial<StoredAttachment> & { storyId: string; contentType?: string },
): StoredAttachment {
  const attachment: StoredAttachment = {
    id: randomUUID(),
    familyId,
    kind: 'photo',
    caption: '',
    status: 'ready',
    createdBy: null,
    createdAt: state.getNow().toISOString(),
    ...signFiles(state, addMediaFile(state, familyId, contentType)),
    ...fields,
  };
  getAttachments(state).push(attachment);
  return attachment;
}

function canActorDelete(state: ServerState, actor: Actor, attachment: StoredAttachment) {
  const ownership = getStoryOwnership(state, requireActiveStory(state, attachment));
  return canDeleteAttachment(actor, { ...attachment, ...ownership });
}

export const attachmentHandlers: Handlers = {
  createAttachment({ state, actor: { userId }, params, body: { file: declaration, ...fields } }) {
    if (declaration.sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new ApiError('attachment_too_large', `sizeBytes ${declaration.sizeBytes} is too large`);
    }
    const { familyId, id: storyId } = requireActiveStory(state, params);
    const existing = getAttachments(state).find(({ id }) => id === fields.id);
    if (existing) return { isFileComplete: existing.status !== 'uploading' };

    const attachment = addAttachment(state, familyId, {
      ...fields,
      storyId,
      status: 'uploading',
      createdBy: userId,
    });
    const file = declareUpload(state, declaration, {
      familyId,
      userId,
      onComplete: () => Object.assign(attachment, { status: 'ready' }, signFiles(state, file)),
    });
    return { isFileComplete: false };
  },

  listAttachments({ state, actor, params }) {
    const story = requireActiveStory(state, params);
    const attachments = getAttachments(state)
      .filter(({ storyId, status }) => storyId === story.id && status !== 'uploading')
      .map((entry) => ({ ...entry, canDelete: canActorDelete(state, actor, entry) }));
    return { attachments };
  },

  updateAttachment({ state, params, body }) {
    Object.assign(requireEntity(getAttachments(state), params.familyId, params.attachmentId), body);
    return {};
  },

  deleteAttachment({ state, actor, params }) {
    const attachments = getAttachments(state);
    const attachment = requireEntity(attachments, params.familyId, params.attachmentId);
    if (!canActorDelete(state, actor, attachment)) {
      throw new ApiError('not_permitted', `userId ${actor.userId} cannot delete the attachment`);
    }
    attachments.splice(attachments.indexOf(attachment), 1);
    return {};
  },
};
