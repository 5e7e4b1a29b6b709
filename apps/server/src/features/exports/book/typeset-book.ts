import { execFile } from 'node:child_process';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { BookDocument } from './book-document';
import { listFontPaths } from './book-fonts';

/** `scripts/build-server.ts` copies this directory next to the bundle. */
const TYPESETTER_DIRECTORY = fileURLToPath(new URL('typesetter', import.meta.url));
const COMPILE_TIMEOUT_MS = 15 * 60 * 1000;

/**
 * Returns the path of the PDF. `workspaceDirectory` holds the files that `document` names, and is
 * the only directory that Typst can read. The compiler is synchronous, so it runs in a child
 * process, where it neither delays the worker's heartbeat nor keeps its memory afterwards.
 */
export async function typesetBook(
  document: BookDocument,
  workspaceDirectory: string,
  signal: AbortSignal,
): Promise<string> {
  const outputPath = path.join(workspaceDirectory, 'book.pdf');
  const requestPath = path.join(workspaceDirectory, 'request.json');
  const request = { document, workspaceDirectory, outputPath, fontPaths: listFontPaths() };
  await cp(TYPESETTER_DIRECTORY, workspaceDirectory, { recursive: true });
  await writeFile(requestPath, JSON.stringify(request));

  const scriptPath = path.join(TYPESETTER_DIRECTORY, 'compile-book.mjs');
  await promisify(execFile)(process.execPath, [scriptPath, requestPath], {
    signal,
    timeout: COMPILE_TIMEOUT_MS,
  });
  return outputPath;
}
