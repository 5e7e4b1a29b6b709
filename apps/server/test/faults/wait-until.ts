import { setTimeout } from 'node:timers/promises';

/** The time within which work must resume after a fault has ended. */
export const RECOVERY_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/** A rejection counts as "not yet". The last one becomes the cause of the timeout error. */
export async function waitUntil(description: string, isMet: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
  let lastError: unknown;
  while (Date.now() < deadlineMs) {
    try {
      if (await isMet()) return;
    } catch (error) {
      lastError = error;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${RECOVERY_TIMEOUT_MS} ms waiting until ${description}`, {
    cause: lastError,
  });
}
