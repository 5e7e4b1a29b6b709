import { setTimeout } from 'node:timers/promises';

/** The time within which work must resume after a fault has ended. */
const RECOVERY_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/** Polls `isMet`. A rejection counts as false, and the last one is the timeout error's cause. */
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
