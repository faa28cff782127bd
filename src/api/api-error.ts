import { AxiosError, isAxiosError } from 'axios';

import type { ErrorResponse, ServerErrorCode } from './types';

export type ApiErrorCode = ServerErrorCode | 'unreachable';

const USER_MESSAGES: Record<ApiErrorCode, string> = {
  invalid_request: "Sayso couldn't accept that text. Check it and try again.",
  unauthorized: 'Your session has ended. Sign in again to find your replies.',
  credit_exhausted: "You're out of credits.",
  not_found: 'Something went wrong, try again.',
  payload_too_large: "That's too long to send. Shorten it and try again.",
  unsupported_audio: "Couldn't read that recording, try again.",
  rate_limited: 'Too many requests. Wait a minute and try again.',
  internal_error: 'Something went wrong, try again.',
  generation_failed: "Couldn't write a reply, try again.",
  transcription_failed: "Couldn't turn that into text, try again.",
  timeout: 'Taking too long, try again',
  unreachable: "Can't reach Sayso. Check your connection and try again.",
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** `deadline` is the `performance.now()` value at which the request times out. */
export function convertAxiosError(error: unknown, deadline: number): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return new ApiError('internal_error');

  // React Native on Android can report its own timeout as a network error.
  const isUnansweredAtDeadline = error.response === undefined && performance.now() >= deadline;
  if (error.code === AxiosError.ETIMEDOUT || isUnansweredAtDeadline) return new ApiError('timeout');

  // A response without the API's error body comes from a proxy, so even its 401 must not end the session.
  const code = error.response?.data?.error?.code;
  if (code === undefined) return new ApiError('unreachable');
  return new ApiError(code in USER_MESSAGES ? code : 'internal_error');
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function getUserMessage(code: ApiErrorCode): string {
  return USER_MESSAGES[code];
}
