import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ByteRange, MediaStorage } from '../../infrastructure/storage/media-storage';
import type { SignableMedia } from './media-urls';

/** No browser runs these as a page. Any other type is sent as an opaque download. */
const INLINE_CONTENT_TYPE =
  /^(audio\/[\w.-]+|video\/[\w.-]+|image\/(jpeg|png|webp)|application\/pdf)$/;

/** A malformed header and a request for several ranges both get the whole file, as RFC 9110 allows. */
function selectRange(
  rangeHeader: string | undefined,
  sizeBytes: number,
): ByteRange | 'unsatisfiable' | undefined {
  const [, first = '', last = ''] = /^bytes=(\d*)-(\d*)$/.exec(rangeHeader ?? '') ?? [];
  if (first === '' && last === '') return undefined;

  const isSuffix = first === '';
  const start = isSuffix ? Math.max(0, sizeBytes - Number(last)) : Number(first);
  const end = isSuffix || last === '' ? sizeBytes - 1 : Math.min(Number(last), sizeBytes - 1);
  return start <= end ? { start, end } : 'unsatisfiable';
}

/** Answers a GET or HEAD request that the caller has already authorized. */
export async function sendMediaFile(
  storage: MediaStorage,
  file: SignableMedia,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const range = selectRange(request.headers.range, file.sizeBytes);
  if (range === 'unsatisfiable') {
    return reply.status(416).header('content-range', `bytes */${file.sizeBytes}`).send();
  }

  const content = request.method === 'HEAD' ? undefined : await storage.readObject(file.id, range);
  const isInline = INLINE_CONTENT_TYPE.test(file.contentType);
  void reply.headers({
    'accept-ranges': 'bytes',
    'cache-control': 'private, max-age=3600',
    'content-type': isInline ? file.contentType : 'application/octet-stream',
    'content-disposition': isInline ? 'inline' : 'attachment',
    'content-length': range ? range.end - range.start + 1 : file.sizeBytes,
    etag: `"${file.id}"`,
  });
  if (range) {
    void reply
      .status(206)
      .header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  return reply.send(content);
}
