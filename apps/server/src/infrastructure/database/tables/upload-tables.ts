import type { Generated } from 'kysely';

export interface UploadTables {
  uploadLocks: {
    mediaFileId: string;
    token: string | null;
    expiresAt: Date;
    isReleaseRequested: Generated<boolean>;
    lastRequestAt: Date;
  };
}
