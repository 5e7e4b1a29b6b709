import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportExpoProject } from '../../scripts/expo-cli';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

/** Answers a path that names no file with index.html, where the router takes over. */
function serveSinglePageApp(directory: string): Server {
  return createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = path.join(directory, path.normalize(decodeURIComponent(pathname)));
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(directory, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.setHeader('content-type', contentType));
  }).listen(0, '127.0.0.1');
}

/** Exports and serves the browser preview, unless PREVIEW_URL names one that is running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'oftentold-preview-'));
  await exportExpoProject('dev/browser', ['--platform', 'web', '--output-dir', outputDirectory]);
  const server = serveSinglePageApp(outputDirectory);
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://localhost:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
