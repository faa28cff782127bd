import type { ErrorCode } from '../errors/error.schemas.js';
import type { AuthorizationRequest } from '../modules/auth/auth.schemas.js';
import type { TokenUsage } from '../providers/language-model.js';

declare global {
  namespace Express {
    interface Locals {
      /** Set by `logRequests`. */
      requestId: string;
      /** Set by `requireSession`. */
      userId: string;
      /** Set by `attachAbortSignal`. */
      signal: AbortSignal;
      /** Set by `requireAuthorizationRequest`. */
      authorization: AuthorizationRequest;
      /** Set by `setErrorStatus`, for the request's log line. */
      errorCode?: ErrorCode;
      /** Set by `POST /reply`, for the request's log line. */
      tokenUsage?: TokenUsage;
    }
  }
}
