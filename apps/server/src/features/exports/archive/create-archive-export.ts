import type { ExportWriter } from '../export-writer';

export const createArchiveExport: ExportWriter = () =>
  Promise.reject(new Error('createArchiveExport is not implemented'));
