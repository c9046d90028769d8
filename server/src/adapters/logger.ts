import { pino, type Logger } from 'pino';

/** Omits the message: PostgreSQL and SMTP errors quote e-mail addresses and row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log failures as `logger.error({ error }, 'message')`. */
export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
