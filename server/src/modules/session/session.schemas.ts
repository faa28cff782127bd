import { z } from 'zod';

export const tokenRequestSchema = z
  .object({
    code: z.string().min(1).max(128),
    codeVerifier: z.string().min(43).max(128).meta({ description: 'PKCE code verifier (RFC 7636).' }),
  })
  .meta({ id: 'TokenRequest' });

export const tokenResponseSchema = z
  .object({ token: z.string(), userId: z.uuid() })
  .meta({ id: 'TokenResponse' });

export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
