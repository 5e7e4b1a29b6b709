import { type ExportKind, PDF_CONTENT_TYPE } from '@oftentold/contracts';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { insertMediaFile } from '../media/media-repository';
import { writeMediaObject, type WrittenMediaObject } from '../media/media-service';
import { type ExportRow, startExportAttempt, updateProcessingExport } from './export-repository';
import { calculateExpiry } from './export-service';
import type { ExportContent, ExportRun, ExportWriter } from './export-writer';
import { StaleSnapshotError } from './stale-snapshot';

/** Bounds the attempts that end without a result because the worker stopped or the data changed. */
export const MAX_EXPORT_ATTEMPTS = 3;

const PROGRESS_INTERVAL_MS = 500;

const CONTENT_TYPES: Record<ExportKind, string> = {
  book: PDF_CONTENT_TYPE,
  archive: 'application/zip',
};

/** Stores the reported progress until `stop` is called. `signal` aborts when the export is deleted. */
function trackProgress(
  { database, logger }: ServerDependencies,
  exportId: string,
): Pick<ExportRun, 'reportProgress' | 'signal'> & { stop(): void } {
  const controller = new AbortController();
  let progress = 0;

  async function storeProgress(): Promise<void> {
    // 0 means queued and 100 means ready.
    const progressPercent = Math.min(99, Math.max(1, Math.round(progress * 100) || 0));
    const isProcessing = await updateProcessingExport(database, exportId, { progressPercent });
    if (!isProcessing) controller.abort();
  }
  const timer = setInterval(() => {
    storeProgress().catch((error: unknown) =>
      logger.warn({ err: error, exportId }, 'Storing export progress failed'),
    );
  }, PROGRESS_INTERVAL_MS);

  return {
    signal: controller.signal,
    reportProgress: (value) => (progress = value),
    stop: () => clearInterval(timer),
  };
}

async function* readUntilAborted(
  content: ExportContent,
  signal: AbortSignal,
): AsyncIterable<Uint8Array> {
  for await (const chunk of Buffer.isBuffer(content) ? [content] : content) {
    signal.throwIfAborted();
    yield chunk;
  }
}

function completeExport(
  { database, clock }: ServerDependencies,
  { id: exportId, familyId, kind }: ExportRow,
  object: WrittenMediaObject,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const isProcessing = await updateProcessingExport(transaction, exportId, {
      status: 'ready',
      progressPercent: 100,
      expiresAt: calculateExpiry(clock.getNow()),
    });
    if (!isProcessing) return;
    await insertMediaFile(transaction, {
      ...object,
      familyId,
      exportId,
      role: 'export',
      contentType: CONTENT_TYPES[kind],
    });
  });
}

interface ExportJobInput {
  exportId: string;
  /** Aborts when the worker stops. */
  shutdownSignal: AbortSignal;
  selectWriter(row: ExportRow): ExportWriter;
}

/** Leaves the export `ready` or `failed`, or rejects so that the queue runs the job again. */
export async function processExport(
  dependencies: ServerDependencies,
  { exportId, shutdownSignal, selectWriter }: ExportJobInput,
): Promise<void> {
  const { database, logger } = dependencies;
  const row = await startExportAttempt(database, exportId);
  if (!row) return;

  const tracker = trackProgress(dependencies, exportId);
  const signal = AbortSignal.any([tracker.signal, shutdownSignal]);
  try {
    if (row.attemptCount > MAX_EXPORT_ATTEMPTS) {
      throw new Error(`attemptCount ${row.attemptCount} exceeds ${MAX_EXPORT_ATTEMPTS}`);
    }
    const content = await selectWriter(row)(dependencies, {
      exportId,
      familyId: row.familyId,
      userId: row.createdBy,
      reportProgress: tracker.reportProgress,
      signal,
    });
    const object = await writeMediaObject(dependencies, readUntilAborted(content, signal));
    await completeExport(dependencies, row, object);
  } catch (error) {
    if (shutdownSignal.aborted || error instanceof StaleSnapshotError) throw error;
    const isFailed = await updateProcessingExport(database, exportId, { status: 'failed' });
    if (isFailed) logger.error({ err: error, exportId, kind: row.kind }, 'Export failed');
  } finally {
    tracker.stop();
  }
}
