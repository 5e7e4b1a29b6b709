import { z } from 'zod';
import { accountDeletionErrors } from './account-deletion';
import { atlasErrors } from './atlas';
import { attachmentErrors } from './attachments';
import { authErrors } from './auth';
import { billingErrors } from './billing';
import { commonErrors } from './common';
import { exportErrors } from './exports';
import { familyErrors } from './families';
import { gedcomErrors } from './gedcom';
import { inviteErrors } from './invites';
import { passkeyErrors } from './passkeys';
import { personErrors } from './persons';
import { recordingErrors } from './recordings';
import { storyErrors } from './stories';

/** The HTTP status of each stable error code. */
export const ERROR_STATUSES = {
  ...accountDeletionErrors,
  ...atlasErrors,
  ...attachmentErrors,
  ...authErrors,
  ...billingErrors,
  ...commonErrors,
  ...exportErrors,
  ...familyErrors,
  ...gedcomErrors,
  ...inviteErrors,
  ...passkeyErrors,
  ...personErrors,
  ...recordingErrors,
  ...storyErrors,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  code: z.string(),
  /** Technical English for developers and logs. The app never shows it. */
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal with a stable code. The server sends it as an `ErrorResponse`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }
}
