import { z } from 'zod';
import { ApiError } from './api-error.js';

const oversizedBodyErrorSchema = z.object({ type: z.literal('entity.too.large'), limit: z.number() });
const unparsableBodyErrorSchema = z.object({ type: z.literal('entity.parse.failed') });
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** Discards the message of any other error, because body-parser and the router quote the request in theirs. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const byteLimit = oversizedBodyErrorSchema.safeParse(error).data?.limit;
  if (byteLimit) {
    return new ApiError('payload_too_large', `The request body exceeds ${byteLimit} bytes.`);
  }
  if (unparsableBodyErrorSchema.safeParse(error).success) {
    return new ApiError('invalid_request', 'The request body is not valid for its Content-Type.');
  }
  if (clientErrorSchema.safeParse(error).success) {
    return new ApiError('invalid_request', 'The request path or body has an invalid encoding.');
  }
  return new ApiError('internal_error', 'Unexpected server error.');
}
