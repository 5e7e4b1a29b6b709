import {
  ApiError,
  ERROR_STATUSES,
  type ErrorCode,
  errorResponseSchema,
} from '@oftentold/contracts';
import type { AxiosError } from 'axios';

/** No response came from the API: there is no network, the request timed out, or a proxy answered. */
export class UnreachableError extends Error {
  readonly code = 'unreachable';

  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UnreachableError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode | 'unreachable'): boolean {
  return (error instanceof ApiError || error instanceof UnreachableError) && error.code === code;
}

/** True when repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof UnreachableError || (error instanceof ApiError && error.status >= 500);
}

function isKnownErrorCode(code: string): code is ErrorCode {
  return code in ERROR_STATUSES;
}

export function convertHttpError(error: AxiosError): ApiError | UnreachableError {
  const body = errorResponseSchema.safeParse(error.response?.data);
  if (!body.success) return new UnreachableError(error.message, { cause: error });

  const { code, message, details } = body.data;
  // A newer server can send a code that this release does not know.
  return new ApiError(isKnownErrorCode(code) ? code : 'internal_error', message, details);
}
