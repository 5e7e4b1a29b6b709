import {
  ApiError,
  type BookOptions,
  EXPORT_RETENTION_DAYS,
  type FamilyExport,
  MAX_CONCURRENT_EXPORTS,
  type SignedMedia,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { signMedia } from '../media/media-urls';
import { lockTreeShared, requirePersonRow } from '../persons/person-repository';
import { processExportJob } from './export-jobs';
import {
  countProcessingExports,
  deleteExportRow,
  deletePreviousExport,
  type ExportCreator,
  type ExportRow,
  insertExport,
  listUnexpiredExportRows,
  lockUserExports,
} from './export-repository';

const RETENTION_MS = EXPORT_RETENTION_DAYS * 24 * 60 * 60 * 1000;

type ExportRequest =
  { kind: 'book'; personId: string; bookOptions: BookOptions } | { kind: 'archive' };

export function calculateExpiry(now: Date): Date {
  return new Date(now.getTime() + RETENTION_MS);
}

function convertToFamilyExport(row: ExportRow, file: SignedMedia | null): FamilyExport {
  return {
    ...row,
    file,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

/** A user has one archive per family and one PDF per book, which bounds the stored bytes. */
export function startExport(
  { database, clock }: ServerDependencies,
  creator: ExportCreator,
  request: ExportRequest,
): Promise<FamilyExport> {
  const book = request.kind === 'book' ? request : null;
  const personId = book?.personId ?? null;
  const now = clock.getNow();

  return database.transaction().execute(async (transaction) => {
    await lockTreeShared(transaction, creator.familyId);
    if (personId) await requirePersonRow(transaction, { familyId: creator.familyId, personId });
    await lockUserExports(transaction, creator.userId);
    await deletePreviousExport(transaction, creator, personId);
    if ((await countProcessingExports(transaction, creator.userId)) >= MAX_CONCURRENT_EXPORTS) {
      throw new ApiError(
        'too_many_exports',
        `userId ${creator.userId} has reached MAX_CONCURRENT_EXPORTS ${MAX_CONCURRENT_EXPORTS}`,
      );
    }
    const row = await insertExport(transaction, {
      familyId: creator.familyId,
      createdBy: creator.userId,
      kind: request.kind,
      personId,
      bookOptions: book && JSON.stringify(book.bookOptions),
      createdAt: now,
      expiresAt: calculateExpiry(now),
    });
    await enqueueJob(transaction, processExportJob, { exportId: row.id });
    return convertToFamilyExport(row, null);
  });
}

export async function listExports(
  dependencies: ServerDependencies,
  creator: ExportCreator,
): Promise<FamilyExport[]> {
  const { database, clock } = dependencies;
  const rows = await listUnexpiredExportRows(database, creator, clock.getNow());
  return rows.map((row) =>
    convertToFamilyExport(row, row.file && signMedia(dependencies, creator.userId, row.file)),
  );
}

export async function deleteExport(
  database: Database,
  creator: ExportCreator,
  exportId: string,
): Promise<void> {
  if (!(await deleteExportRow(database, creator, exportId))) {
    throw new ApiError('not_found', `exportId ${exportId} names no export of the caller`);
  }
}
