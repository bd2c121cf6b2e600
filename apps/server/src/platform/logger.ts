import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

/** Omits the other properties of an error: those of pg and ioredis hold row values and passwords. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack, code: 'code' in error ? error.code : undefined };
}

/** Creates a logger that writes one JSON object per line, by default to standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
