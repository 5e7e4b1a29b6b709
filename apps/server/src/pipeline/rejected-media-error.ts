import type { StoryFailureCode } from '@oftentold/contracts';

/** The media itself is the cause, so another attempt would fail in the same way. */
export class RejectedMediaError extends Error {
  override name = 'RejectedMediaError';

  constructor(
    readonly failureCode: StoryFailureCode,
    message: string,
  ) {
    super(message);
  }
}
