import { ApiError, TUS_CONTENT_TYPE, TUS_VERSION, UPLOAD_PATH } from '@oftentold/contracts';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { requireUser } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createTusRequestHandler, parseUploadId } from './tus-protocol';
import { withUploadLock } from './upload-lock';
import type { UploadedFile } from './upload-repository';
import { authorizeUpload, completeUpload, requireDeclaredFile } from './upload-service';

type UploadRequest = FastifyRequest<{ Params: { mediaFileId?: string } }>;

const SUCCESS_STATUSES: Record<string, number> = { HEAD: 200, POST: 201, PATCH: 204 };

function requireDeclaredLength({ headers }: UploadRequest, file: UploadedFile): void {
  if (headers['upload-length'] === String(file.sizeBytes)) return;
  const message = `Upload-Length must equal the declared sizeBytes ${file.sizeBytes}`;
  throw new ApiError('invalid_request', message);
}

/** The tus 1.0.0 core protocol and its creation extension. GET is not routed: reads are signed. */
export function registerUploadRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, storage } = dependencies;
  const handleTusRequest = createTusRequestHandler(storage.uploadStore);

  /** Returns the new offset. It equals `sizeBytes` only after the completion has committed. */
  async function advanceUpload(request: UploadRequest, file: UploadedFile): Promise<number> {
    const { method, headers, raw } = request;
    if (file.completedAt) {
      if (method !== 'PATCH') return file.sizeBytes;
      throw new ApiError('upload_offset_mismatch', `Upload ${file.id} is already complete`);
    }
    if (method === 'POST') {
      requireDeclaredLength(request, file);
      await storage.deleteObject(file.id);
    }
    const offset = await handleTusRequest({ method, mediaFileId: file.id, headers, body: raw });
    if (offset === file.sizeBytes) await completeUpload(dependencies, file);
    return offset;
  }

  async function handleRequest(request: UploadRequest, reply: FastifyReply): Promise<void> {
    void reply.header('tus-resumable', TUS_VERSION);
    const { userId } = await requireUser(dependencies, request.headers.authorization);
    const mediaFileId =
      request.params.mediaFileId ?? parseUploadId(request.headers['upload-metadata']);
    const { id, sizeBytes } = await authorizeUpload(database, { mediaFileId, userId });

    const onReleaseRequested = (): void => {
      if (!request.raw.complete) request.raw.destroy();
    };
    const offset = await withUploadLock(
      dependencies,
      { mediaFileId: id, onReleaseRequested },
      // The previous holder of the lock can have completed the file, so it is read again.
      async () =>
        advanceUpload(request, await requireDeclaredFile(database, { mediaFileId, userId })),
    );

    await reply
      .status(SUCCESS_STATUSES[request.method] ?? 200)
      .headers({
        location: `${UPLOAD_PATH}/${id}`,
        'upload-offset': offset,
        'upload-length': sizeBytes,
        'access-control-expose-headers': 'Location, Upload-Offset, Upload-Length, Tus-Resumable',
      })
      .send();
  }

  void app.register(async (scope) => {
    // The body stays unread, so that it can be streamed to the store.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(TUS_CONTENT_TYPE, (_request, _payload, done) => done(null));
    const options = { schema: { hide: true }, handler: handleRequest };
    scope.route({ ...options, method: 'POST', url: UPLOAD_PATH });
    scope.route({ ...options, method: ['HEAD', 'PATCH'], url: `${UPLOAD_PATH}/:mediaFileId` });
  });
}
