import type { ServerDependencies } from '../../infrastructure/server-dependencies';

export interface ExportRun {
  exportId: string;
  familyId: string;
  /** The user who asked for the export. */
  userId: string;
  /** Takes a value from 0 to 1. It only sets a variable, so it can be called for every chunk. */
  reportProgress(progress: number): void;
  /** Aborts when the export is deleted or the worker stops. */
  signal: AbortSignal;
}

export type ExportContent = Buffer | AsyncIterable<Uint8Array>;

/** Produces the bytes of an export. Any error but `StaleSnapshotError` fails the export. */
export type ExportWriter = (
  dependencies: ServerDependencies,
  run: ExportRun,
) => Promise<ExportContent>;
