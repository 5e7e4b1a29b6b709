import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import type { SignableMedia } from '../media/media-urls';

export type ExportRow = Selectable<Tables['exports']>;

export interface ExportCreator {
  familyId: string;
  userId: string;
}

/** Serializes the export requests of one user until the transaction ends. */
export async function lockUserExports(transaction: Database, userId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`exports:${userId}`}, 0))`.execute(
    transaction,
  );
}

/** `personId` is null for the archive. */
export async function deletePreviousExport(
  database: Database,
  { familyId, userId }: ExportCreator,
  personId: string | null,
): Promise<void> {
  await database
    .deleteFrom('exports')
    .where('familyId', '=', familyId)
    .where('createdBy', '=', userId)
    .where('personId', personId === null ? 'is' : '=', personId)
    .execute();
}

export async function countProcessingExports(database: Database, userId: string): Promise<number> {
  const rows = await database
    .selectFrom('exports')
    .select('id')
    .where('createdBy', '=', userId)
    .where('status', '=', 'processing')
    .execute();
  return rows.length;
}

export function insertExport(
  database: Database,
  values: Insertable<Tables['exports']>,
): Promise<ExportRow> {
  return database.insertInto('exports').values(values).returningAll().executeTakeFirstOrThrow();
}

export function listUnexpiredExportRows(
  database: Database,
  { familyId, userId }: ExportCreator,
  now: Date,
): Promise<(ExportRow & { file: SignableMedia | null })[]> {
  return database
    .selectFrom('exports')
    .selectAll()
    .select(
      sql<SignableMedia | null>`(
        select json_build_object('id', id, 'contentType', content_type, 'sizeBytes', size_bytes)
        from media_files where export_id = exports.id
      )`.as('file'),
    )
    .where('familyId', '=', familyId)
    .where('createdBy', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Returns false when the creator has no such export. */
export async function deleteExportRow(
  database: Database,
  { familyId, userId }: ExportCreator,
  exportId: string,
): Promise<boolean> {
  const result = await database
    .deleteFrom('exports')
    .where('id', '=', exportId)
    .where('familyId', '=', familyId)
    .where('createdBy', '=', userId)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

/** Returns undefined when the export is deleted or finished. */
export function startExportAttempt(
  database: Database,
  exportId: string,
): Promise<ExportRow | undefined> {
  return database
    .updateTable('exports')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('id', '=', exportId)
    .where('status', '=', 'processing')
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when the export is deleted or finished. */
export async function updateProcessingExport(
  database: Database,
  exportId: string,
  values: Updateable<Tables['exports']>,
): Promise<boolean> {
  const result = await database
    .updateTable('exports')
    .set(values)
    .where('id', '=', exportId)
    .where('status', '=', 'processing')
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export async function deleteExpiredExports(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('exports').where('expiresAt', '<=', now).execute();
}
