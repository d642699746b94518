import { DrizzleQueryError } from 'drizzle-orm';
import { type LevelWithSilent, type Logger, pino, stdSerializers, stdTimeFunctions } from 'pino';

export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, timestamp: stdTimeFunctions.isoTime, serializers: { err: serializeError } });
}

/**
 * Omits the parts of an error that can hold a token: the query parameters in a DrizzleQueryError's
 * message, and properties such as the failing row in a PostgreSQL error's `detail`.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { message: String(error) };
  const { type, message, code, stack } = stdSerializers.err(error);
  return { type, message, code, stack };
}
