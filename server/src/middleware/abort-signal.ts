import type { RequestHandler } from 'express';
import { ApiError } from '../errors/api-error.js';

/** Below the app's 30 s timeout, so that no credit is debited after the app has stopped waiting. */
export const REQUEST_DEADLINE_MS = 27_000;

/** Sets `locals.signal`, which aborts at the deadline and when the client disconnects. */
export const attachAbortSignal: RequestHandler = (_request, response, next) => {
  // AbortSignal.any over AbortSignal.timeout can be garbage-collected before it fires.
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(new ApiError('timeout', `The request exceeded its ${REQUEST_DEADLINE_MS} ms deadline.`));
  }, REQUEST_DEADLINE_MS);

  response.on('close', () => {
    clearTimeout(timer);
    if (!response.writableFinished) controller.abort();
  });
  response.locals.signal = controller.signal;
  next();
};
