import { z } from 'zod';
import {
  createTextSchema,
  emptyResponseSchema,
  familyParamsSchema,
  idSchema,
  signedMediaSchema,
  storyParamsSchema,
  timestampSchema,
} from './common';
import { uploadDeclarationSchema } from './recordings';
import { defineRoute } from './route';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENTS_PER_STORY = 100;
export const MAX_CAPTION_LENGTH = 500;
export const PDF_CONTENT_TYPE = 'application/pdf';

export const attachmentKindSchema = z.enum(['photo', 'letter', 'keepsake']);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

/** `failed` means that the uploaded bytes are neither a readable image nor a PDF. */
const attachmentStatusSchema = z.enum(['uploading', 'processing', 'ready', 'failed']);
export type AttachmentStatus = z.infer<typeof attachmentStatusSchema>;

export const attachmentDetailsSchema = z.object({
  kind: attachmentKindSchema,
  caption: createTextSchema(0, MAX_CAPTION_LENGTH),
});
export type AttachmentDetails = z.infer<typeof attachmentDetailsSchema>;

export const attachmentSchema = z.object({
  id: idSchema,
  storyId: idSchema,
  kind: attachmentKindSchema,
  caption: z.string(),
  status: attachmentStatusSchema,
  /** The PDF, or an upright copy of the image without metadata. Null until `status` is ready. */
  file: signedMediaSchema.nullable(),
  /** Null for a PDF. */
  thumbnail: signedMediaSchema.nullable(),
  canDelete: z.boolean(),
  createdAt: timestampSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentErrors = {
  attachment_too_large: 413,
} as const;

const attachmentParamsSchema = familyParamsSchema.extend({ attachmentId: idSchema });

export const attachmentRoutes = {
  createAttachment: defineRoute({
    method: 'POST',
    path: '/families/:familyId/stories/:storyId/attachments',
    access: 'member',
    summary: 'Declare an attachment, whose file follows through /media. Repeating it adds nothing',
    params: storyParamsSchema,
    body: attachmentDetailsSchema.extend({ id: idSchema, file: uploadDeclarationSchema }),
    response: z.object({ isFileComplete: z.boolean() }),
  }),
  listAttachments: defineRoute({
    method: 'GET',
    path: '/families/:familyId/stories/:storyId/attachments',
    access: 'member',
    summary: "List a story's attachments whose upload is complete, oldest first",
    params: storyParamsSchema,
    response: z.object({ attachments: z.array(attachmentSchema) }),
  }),
  updateAttachment: defineRoute({
    method: 'PATCH',
    path: '/families/:familyId/attachments/:attachmentId',
    access: 'member',
    summary: "Change an attachment's kind or caption",
    params: attachmentParamsSchema,
    body: attachmentDetailsSchema.partial(),
    response: emptyResponseSchema,
  }),
  deleteAttachment: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/attachments/:attachmentId',
    access: 'member',
    summary: "Delete an attachment, as its uploader, the story's recorder or teller, or the owner",
    params: attachmentParamsSchema,
    response: emptyResponseSchema,
  }),
};
