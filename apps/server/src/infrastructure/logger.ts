import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Keeps an error's identity and drops its other properties, which can hold row values. */
function serializeError(error: NodeJS.ErrnoException): object {
  const cause = error.cause instanceof Error ? serializeError(error.cause) : undefined;
  return { type: error.name, code: error.code, message: error.message, stack: error.stack, cause };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
