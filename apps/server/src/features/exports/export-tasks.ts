import { createTask, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createArchiveExport } from './archive/create-archive-export';
import { createBookExport } from './book/create-book-export';
import { processExportJob, purgeExpiredExportsJob } from './export-jobs';
import { processExport } from './export-processing';
import { deleteExpiredExports, type ExportRow } from './export-repository';
import type { ExportWriter } from './export-writer';

function selectWriter({ personId, bookOptions }: ExportRow): ExportWriter {
  if (personId === null || bookOptions === null) return createArchiveExport;
  return (dependencies, run) =>
    createBookExport(dependencies, run, { personId, options: bookOptions });
}

export function createExportTasks(dependencies: ServerDependencies): Task[] {
  return [
    createTask(processExportJob, ({ exportId }, { abortSignal }) =>
      processExport(dependencies, { exportId, shutdownSignal: abortSignal, selectWriter }),
    ),
    createTask(purgeExpiredExportsJob, () =>
      deleteExpiredExports(dependencies.database, dependencies.clock.getNow()),
    ),
  ];
}
