import type { ErrorCode } from './error.schemas.js';

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  credit_exhausted: 402,
  not_found: 404,
  payload_too_large: 413,
  unsupported_audio: 415,
  rate_limited: 429,
  internal_error: 500,
  generation_failed: 502,
  transcription_failed: 502,
  timeout: 504,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
