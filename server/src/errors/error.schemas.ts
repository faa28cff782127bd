import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'credit_exhausted',
    'not_found',
    'payload_too_large',
    'unsupported_audio',
    'rate_limited',
    'internal_error',
    'generation_failed',
    'transcription_failed',
    'timeout',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().meta({ description: 'For programmers. Clients map code to their own text.' }),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
