import { z } from 'zod';
import { formatIssues } from '../utils/validation.js';

const MIN_SECRET_LENGTH = 32;
const HTTP_PROTOCOL_PATTERN = /^https?$/;

const baseUrlSchema = z.url({ protocol: HTTP_PROTOCOL_PATTERN });
const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const countSchema = z.coerce.number().int().min(0);

export const serverEnvironmentSchema = z.object({
  PORT: countSchema.max(65_535).default(3000),
  DATABASE_PATH: z.string().default('data/sayso.db'),
  EMAIL_HASH_SECRET: secretSchema,
  FREE_CREDIT_COUNT: countSchema.default(20),
  RATE_LIMIT_PER_MINUTE: countSchema.min(1).default(30),
  AUTH_REDIRECT_URIS: z
    .string()
    .default('sayso://auth')
    .transform((list) => list.split(',').map((uri) => uri.trim()))
    .pipe(z.array(z.url())),
  ENTITLEMENT_SERVICE_TOKEN: secretSchema.optional(),
  TRUSTED_PROXY_COUNT: countSchema.default(0),
});

export const modelEnvironmentSchema = z.object({
  MODEL_BASE_URL: baseUrlSchema,
  MODEL_API_KEY: z.string(),
  MODEL_NAME: z.string(),
});

export const transcriptionEnvironmentSchema = z.object({
  TRANSCRIPTION_BASE_URL: baseUrlSchema,
  TRANSCRIPTION_API_KEY: z.string(),
  TRANSCRIPTION_MODEL_NAME: z.string(),
  TRANSCRIPTION_VOCABULARY_FIELD: z.enum(['keywords', 'prompt']).default('keywords'),
});

export const productionEnvironmentSchema = z.object({
  ...serverEnvironmentSchema.shape,
  ...modelEnvironmentSchema.shape,
  ...transcriptionEnvironmentSchema.shape,
});

export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;
export type ModelEnvironment = z.infer<typeof modelEnvironmentSchema>;
export type TranscriptionEnvironment = z.infer<typeof transcriptionEnvironmentSchema>;

/** `NAME=` in a `.env` file means that the variable is unset. */
export function omitEmptyVariables(variables: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
}

/** Exits the process with a message that names each missing or invalid variable. */
export function parseEnvironmentOrExit<Environment>(
  schema: z.ZodType<Environment>,
  variables: NodeJS.ProcessEnv,
): Environment {
  const result = schema.safeParse(omitEmptyVariables(variables), {
    error: (issue) => (issue.input === undefined ? 'Missing' : undefined),
  });
  if (result.success) return result.data;

  console.error(
    ['Invalid environment. See server/.env.example.', ...formatIssues(result.error)].join('\n  '),
  );
  process.exit(1);
}
