import { z } from 'zod';
import { normalizeText } from '../../utils/normalize-text.js';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const SHA256_BASE64URL_PATTERN = /^[\w-]{43}$/;

export const authorizationRequestSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().min(1).max(256),
  code_challenge: z.string().regex(SHA256_BASE64URL_PATTERN).meta({ description: 'PKCE S256 challenge.' }),
});

// The hosted pages show these messages beside their fields.
export const emailSchema = z
  .string({ error: 'Enter an email address, like name@example.com.' })
  .overwrite(normalizeText)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.email);

const newPasswordSchema = z
  .string({ error: `Use at least ${MIN_PASSWORD_LENGTH} characters.` })
  .normalize('NFKC')
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signUpFormSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string({ error: 'Enter your password.' }).normalize('NFKC').min(1),
});

export const recoverFormSchema = z.object({
  email: emailSchema,
  recovery_code: z.string({ error: 'Enter your recovery code.' }).trim().min(1),
  password: newPasswordSchema,
});

/** What a rejected form shows again. A password is never written into a page. */
export const retainedValuesSchema = z
  .object({ email: z.string(), recovery_code: z.string() })
  .partial()
  .catch({});

export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;
export type Credentials = z.infer<typeof signInFormSchema>;
export type RecoverForm = z.infer<typeof recoverFormSchema>;
