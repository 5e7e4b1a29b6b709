import { createTranslator } from './create-translator';

const ERROR_MESSAGES = {
  unreachable: 'We can’t reach Oftentold. Check your connection and try again.',
  invalid_request: 'Something here isn’t quite right. Check it and try again.',
  unauthenticated: 'Please sign in again.',
  not_permitted: 'You can’t do this yourself. Ask the family’s owner.',
  not_found: 'This isn’t here any more. Someone may have removed it.',
  version_conflict: 'Someone else just changed this. Have a look, then try again.',
  payload_too_large: 'This file is too large.',
  limit_exceeded: 'There’s no room for more of these.',
  rate_limited: 'That was a lot of tries. Wait a little, then try again.',
  service_unavailable: 'Oftentold is busy right now. Try again in a moment.',
  unknown: 'Something went wrong on our side. Please try again.',
};

const errorText = createTranslator(ERROR_MESSAGES);

/** Translated messages by error code. */
export type ErrorMessageOverrides = Partial<Record<string, string>>;

function isCommonErrorCode(code: string): code is keyof typeof ERROR_MESSAGES {
  return code in ERROR_MESSAGES;
}

export function getErrorCode(error: unknown): string | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : null;
}

/** Maps `error.code` to the user's text. `error.message` is technical and is never returned. */
export function getErrorMessage(error: unknown, overrides: ErrorMessageOverrides = {}): string {
  const code = getErrorCode(error) ?? 'unknown';
  return overrides[code] ?? errorText(isCommonErrorCode(code) ? code : 'unknown');
}
