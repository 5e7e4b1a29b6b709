import type { Generated } from 'kysely';

export type MediaFileRole =
  | 'segment'
  | 'playback'
  | 'poster'
  | 'clip'
  | 'masked_copy'
  | 'person_photo'
  | 'attachment_original'
  | 'attachment_display'
  | 'attachment_thumbnail'
  | 'export';

export interface MediaTables {
  mediaFiles: {
    id: Generated<string>;
    familyId: string;
    role: MediaFileRole;
    recordingId: string | null;
    segmentIndex: number | null;
    storyId: string | null;
    personId: string | null;
    attachmentId: string | null;
    exportId: string | null;
    uploadedBy: string | null;
    contentType: string;
    sizeBytes: number;
    sha256: string;
    createdAt: Generated<Date>;
    completedAt: Date | null;
  };
}
