import type { z } from 'zod';
import { ApiError } from '../errors/api-error.js';

/** One `path: message` line per issue. */
export function formatIssues(error: z.ZodError): string[] {
  return error.issues.map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
}

/** Throws `invalid_request`, naming each invalid field. */
export function parseRequestData<Data>(schema: z.ZodType<Data>, input: unknown): Data {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error).join('; '));
  return result.data;
}
