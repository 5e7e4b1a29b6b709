import {
  attachmentKindSchema,
  idSchema,
  mediaTypeSchema,
  timestampSchema,
} from '@oftentold/contracts';
import { z } from 'zod';
import type { FileStore } from '../../infrastructure/platform/core-services';
import {
  createManifestStore,
  type ManifestStore,
} from '../../infrastructure/storage/manifest-store';

const uploadFileSchema = z.object({
  id: idSchema,
  /** A `FileStore` path. The queue deletes the file after the server has verified `sha256`. */
  path: z.string(),
  contentType: z.string(),
  sizeBytes: z.int().min(1),
  /** Null until the queue has hashed the file. */
  sha256: z.string().nullable(),
  /** Set for the segments of a recording. */
  durationMs: z.number().optional(),
});
export type UploadFile = z.infer<typeof uploadFileSchema>;

const recordingTargetSchema = z.object({
  kind: z.literal('recording'),
  tellerPersonId: idSchema,
  mediaType: mediaTypeSchema,
  durationSec: z.int().min(1),
  title: z.string().nullable(),
  promptId: idSchema.nullable(),
  promptText: z.string().nullable(),
});

const attachmentTargetSchema = z.object({
  kind: z.literal('attachment'),
  storyId: idSchema,
  attachmentKind: attachmentKindSchema,
  caption: z.string(),
});
export type AttachmentTarget = z.infer<typeof attachmentTargetSchema>;

const uploadManifestSchema = z.object({
  version: z.literal(1),
  /** The id of the story or attachment that the upload creates. */
  id: idSchema,
  familyId: idSchema,
  createdAt: timestampSchema,
  target: z.discriminatedUnion('kind', [recordingTargetSchema, attachmentTargetSchema]),
  files: z.tuple([uploadFileSchema], uploadFileSchema),
  /** True once the server has created the target, and charged it if it is a recording. */
  isRegistered: z.boolean(),
});
export type UploadManifest = z.infer<typeof uploadManifestSchema>;

export interface UploadInput extends Pick<UploadManifest, 'id' | 'familyId' | 'target'> {
  files: Omit<UploadFile, 'sha256'>[];
}

export function createUploadManifest(input: UploadInput): UploadManifest {
  return uploadManifestSchema.parse({
    ...input,
    version: 1,
    createdAt: new Date().toISOString(),
    files: input.files.map((file) => ({ ...file, sha256: null })),
    isRegistered: false,
  });
}

export function getTotalSizeBytes({ files }: Pick<UploadManifest, 'files'>): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

/** Each user has a directory, so an upload never runs under another account. */
export function createUploadManifestStore(
  fileStore: FileStore,
  userId: string,
): ManifestStore<UploadManifest> {
  return createManifestStore(fileStore, `uploads/${userId}`, uploadManifestSchema);
}
