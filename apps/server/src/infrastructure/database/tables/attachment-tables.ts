import type { AttachmentKind, AttachmentStatus } from '@oftentold/contracts';
import type { Generated } from 'kysely';

export interface AttachmentTables {
  attachments: {
    id: string;
    familyId: string;
    storyId: string;
    kind: AttachmentKind;
    caption: string;
    status: Generated<AttachmentStatus>;
    createdBy: string | null;
    createdAt: Generated<Date>;
  };
}
