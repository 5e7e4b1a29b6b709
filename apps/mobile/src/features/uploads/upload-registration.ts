import {
  routes,
  segmentContentTypeSchema,
  type UploadDeclaration,
  uploadDeclarationSchema,
} from '@oftentold/contracts';
import type { ApiClient } from '../../infrastructure/api/api-client';
import type { UploadFile, UploadManifest } from './upload-manifest';

function declareFile(file: UploadFile): UploadDeclaration {
  return uploadDeclarationSchema.parse(file);
}

/**
 * Creates the story or attachment and declares its hashed files. Both routes are idempotent.
 * Returns the ids of files that the server has already verified.
 */
export async function registerUpload(
  api: ApiClient,
  { id, familyId, target, files }: UploadManifest,
  signal: AbortSignal,
): Promise<string[]> {
  if (target.kind === 'attachment') {
    const { storyId, attachmentKind, caption } = target;
    const body = { id, kind: attachmentKind, caption, file: declareFile(files[0]) };
    const params = { familyId, storyId };
    const response = await api.callRoute(routes.createAttachment, { params, body }, { signal });
    return response.isFileComplete ? [files[0].id] : [];
  }

  const { tellerPersonId, mediaType, durationSec, title, promptId, promptText } = target;
  const segments = files.map((file) => ({
    ...declareFile(file),
    contentType: segmentContentTypeSchema.parse(file.contentType),
  }));
  const body = {
    id,
    tellerPersonId,
    mediaType,
    durationSec,
    title,
    promptId,
    promptText,
    segments,
  };
  const response = await api.callRoute(
    routes.saveRecording,
    { params: { familyId }, body },
    { signal },
  );
  return response.completedSegmentIds;
}
