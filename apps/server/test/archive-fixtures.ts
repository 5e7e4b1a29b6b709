import { routes } from '@oftentold/contracts';
import unzipper from 'unzipper';
import {
  type ArchiveDocument,
  archiveDocumentSchema,
} from '../src/features/exports/archive/archive-document';
import type { TestFamily } from './account-fixtures';
import { listOwnExports } from './export-fixtures';
import type { TestServer } from './test-server';

export interface TestArchive {
  files: Map<string, Buffer>;
  document: ArchiveDocument;
  readText(path: string): string;
}

/** Returns the content of each entry by its path. */
export async function readZipFiles(zip: Buffer): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  for (const entry of (await unzipper.Open.buffer(zip)).files) {
    files.set(entry.path, await entry.buffer());
  }
  return files;
}

/** Requests the archive as `owner`, runs the worker, and downloads and unzips the result. */
export async function downloadArchive(
  server: TestServer,
  family: TestFamily,
): Promise<TestArchive> {
  const params = { familyId: family.familyId };
  await family.owner.callRoute(routes.createArchiveExport, { params });
  await server.runJobs();
  const [archiveExport] = await listOwnExports(family);
  if (!archiveExport?.file) throw new Error(`The archive has status ${archiveExport?.status}`);

  const response = await fetch(server.baseUrl + archiveExport.file.url);
  const files = await readZipFiles(Buffer.from(await response.arrayBuffer()));
  const readText = (path: string) => files.get(path)!.toString();
  const document = archiveDocumentSchema.parse(JSON.parse(readText('family.json')));
  return { files, document, readText };
}
