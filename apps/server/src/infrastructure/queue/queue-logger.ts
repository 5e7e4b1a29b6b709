import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from '../logger';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Forwards graphile-worker's messages without their metadata, which includes job payloads. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger((scope) => (level, message) => {
    logger[LOG_LEVELS[level]]({ task: scope.taskIdentifier, jobId: scope.jobId }, message);
  });
}
