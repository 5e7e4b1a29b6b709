import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import { ApiError, type ErrorCode, UPLOAD_PATH } from '@oftentold/contracts';
import { type DataStore, Metadata, Server } from '@tus/server';

// Upload-Metadata is left out, because S3Store would turn it into the object's headers.
const FORWARDED_HEADERS: Record<string, string[]> = {
  HEAD: ['tus-resumable'],
  POST: ['tus-resumable', 'upload-length'],
  PATCH: ['tus-resumable', 'upload-offset', 'content-type', 'content-length'],
};

const ERROR_CODES_BY_TUS_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  409: 'upload_offset_mismatch',
  410: 'not_found',
  413: 'payload_too_large',
};

export interface TusRequest {
  method: string;
  mediaFileId: string;
  headers: IncomingHttpHeaders;
  body: Readable;
}

/** Resolves to the upload's offset after the request. */
export type TusRequestHandler = (request: TusRequest) => Promise<number>;

/** Returns the `id` value of an `Upload-Metadata` header. */
export function parseUploadId(metadataHeader: unknown): string {
  try {
    return Metadata.parse(String(metadataHeader)).id ?? '';
  } catch {
    throw new ApiError('invalid_request', 'Upload-Metadata must hold the base64-encoded id');
  }
}

function createWebRequest({ method, mediaFileId, headers, body }: TusRequest): Request {
  const forwardedHeaders = Object.entries(headers)
    .filter(([name]) => FORWARDED_HEADERS[method]?.includes(name))
    .map(([name, value]): [string, string] => [name, String(value)]);
  // tus reads only the last path segment of this URL. Nothing connects to it.
  return new Request(`http://upload.invalid${UPLOAD_PATH}/${mediaFileId}`, {
    method,
    headers: forwardedHeaders,
    body: method === 'PATCH' ? ReadableStream.from(body) : null,
    duplex: 'half',
  } as RequestInit);
}

/**
 * Runs requests through @tus/server without sending its response. The caller can then hold its own
 * lock over both the write and the verification, and answer in the API's error format.
 */
export function createTusRequestHandler(uploadStore: DataStore): TusRequestHandler {
  const tusServer = new Server({
    path: UPLOAD_PATH,
    datastore: uploadStore,
    relativeLocation: true,
    namingFunction: (request) => request.url.slice(request.url.lastIndexOf('/') + 1),
  });

  return async (request) => {
    const response = await tusServer.handleWeb(createWebRequest(request));
    if (response.ok) return Number(response.headers.get('upload-offset') ?? 0);

    const message = `Upload ${request.mediaFileId} failed: ${(await response.text()).trim()}`;
    if (response.status >= 500) throw new Error(message);
    throw new ApiError(ERROR_CODES_BY_TUS_STATUS[response.status] ?? 'invalid_request', message);
  };
}
