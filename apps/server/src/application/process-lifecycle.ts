import { ApiError } from '@oftentold/contracts';
import type { Logger } from '../infrastructure/logger';
import { StartupError } from '../infrastructure/startup-error';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs an entry point. An expected error is printed as one line; any error exits with status 1. */
export function runEntryPoint(start: () => Promise<unknown>): void {
  start().catch((error: unknown) => {
    const isExpected = error instanceof StartupError || error instanceof ApiError;
    console.error(isExpected ? error.message : error);
    process.exit(1);
  });
}

/** On SIGTERM or SIGINT, waits up to `SHUTDOWN_TIMEOUT_MS` for `shutDown` and exits. */
export function registerShutdown(logger: Logger, shutDown: () => Promise<void>): void {
  for (const signal of ['SIGTERM', 'SIGINT'] as const) {
    process.once(signal, () => {
      logger.info({ signal }, 'Shutting down');
      setTimeout(() => {
        logger.error(`Shutdown exceeded SHUTDOWN_TIMEOUT_MS ${SHUTDOWN_TIMEOUT_MS}`);
        process.exit(1);
      }, SHUTDOWN_TIMEOUT_MS);
      runEntryPoint(() => shutDown().then(() => process.exit(0)));
    });
  }
}
