import { randomUUID } from 'node:crypto';
import { type AttachmentKind, routes } from '@oftentold/contracts';
import type { TestFamily } from './account-fixtures';
import { declareFile, uploadFile } from './upload-fixtures';

interface AttachmentFixture {
  storyId: string;
  bytes: Uint8Array;
  contentType?: string;
  kind?: AttachmentKind;
  caption?: string;
}

/** Declares and uploads an attachment as `owner`, and returns its id. A job then processes it. */
export async function uploadAttachment(
  server: { baseUrl: string },
  { familyId, owner }: TestFamily,
  { storyId, bytes, contentType = 'image/jpeg', kind = 'photo', caption = '' }: AttachmentFixture,
): Promise<string> {
  const body = { id: randomUUID(), kind, caption, file: declareFile(bytes, contentType) };
  await owner.callRoute(routes.createAttachment, { params: { familyId, storyId }, body });
  await uploadFile(server, owner, body.file.id, bytes);
  return body.id;
}
