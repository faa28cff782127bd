import { pino, stdTimeFunctions, type DestinationStream } from 'pino';
import type { ErrorCode } from './errors/error.schemas.js';

type LogLevel = 'info' | 'error';

type LogMessage =
  | 'Server started'
  | 'Server stopping'
  | 'Database purge failed'
  | 'Request completed'
  | 'Request cancelled'
  | `Request failed: ${ErrorCode}`;

interface LogFields {
  requestId?: string;
  userId?: string;
  inputTokens?: number;
  outputTokens?: number;
}

/** An allowlist: constant messages and four fields. User text has no way into a log line. */
export interface Logger {
  writeEntry(level: LogLevel, message: LogMessage, fields?: LogFields): void;
}

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  const output = pino({ base: null, timestamp: stdTimeFunctions.isoTime }, destination);

  return {
    writeEntry(level, message, { requestId, userId, inputTokens, outputTokens } = {}) {
      output[level]({ requestId, userId, inputTokens, outputTokens }, message);
    },
  };
}
