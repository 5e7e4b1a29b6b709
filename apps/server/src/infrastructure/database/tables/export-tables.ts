import type { BookOptions, ExportKind, ExportStatus } from '@oftentold/contracts';
import type { Generated, JSONColumnType } from 'kysely';

export interface ExportTables {
  exports: {
    id: Generated<string>;
    familyId: string;
    createdBy: string;
    kind: ExportKind;
    personId: string | null;
    bookOptions: JSONColumnType<BookOptions | null, string | null, string | null>;
    status: Generated<ExportStatus>;
    progressPercent: Generated<number>;
    attemptCount: Generated<number>;
    createdAt: Date;
    expiresAt: Date;
  };
  qrLinks: {
    token: string;
    familyId: string;
    createdBy: string;
    personId: string;
    storyId: string;
  };
}
