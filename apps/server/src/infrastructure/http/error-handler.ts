import { ApiError, type ErrorResponse } from '@oftentold/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'Unexpected server error');
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  // The rest of a half-read body would block the next request on this connection.
  if (request.raw.readableDidRead && !request.raw.readableEnded)
    void reply.header('connection', 'close');
  const response: ErrorResponse = { code, message, details };
  void reply.status(status).type('application/json').send(response);
}
