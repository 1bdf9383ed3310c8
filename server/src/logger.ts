import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/** Omits the error's other properties, because parsers attach the request body to their errors. */
export function serializeError({ name, message, code, stack }: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}

export function createLogger(
  level: Config['logLevel'],
  destination: DestinationStream = process.stdout,
): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}
