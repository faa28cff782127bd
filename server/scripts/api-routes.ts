import type { ResponseConfig, RouteConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { STATUS_BY_ERROR_CODE } from '../src/errors/api-error.js';
import { errorResponseSchema, type ErrorCode } from '../src/errors/error.schemas.js';
import {
  accountPathSchema,
  accountSchema,
  entitlementUpdateSchema,
} from '../src/modules/account/account.schemas.js';
import {
  authorizationRequestSchema,
  recoverFormSchema,
  signInFormSchema,
  signUpFormSchema,
} from '../src/modules/auth/auth.schemas.js';
import { replyRequestSchema, replyResponseSchema } from '../src/modules/reply/reply.schemas.js';
import { tokenRequestSchema, tokenResponseSchema } from '../src/modules/session/session.schemas.js';
import {
  transcriptionFieldsSchema,
  transcriptionResponseSchema,
} from '../src/modules/transcription/transcription.schemas.js';

type Responses = RouteConfig['responses'];

const SESSION_SECURITY = [{ sessionToken: [] }];
const RECOVERY_CODE_PAGE = {
  200: { description: 'HTML page with a new recovery code and a Continue link.' },
};

function describeBody(schema: z.ZodType, mediaType = 'application/json'): ZodRequestBody {
  return { required: true, content: { [mediaType]: { schema } } };
}

function describeResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

function describeErrors(...codes: ErrorCode[]): Responses {
  return Object.fromEntries(
    codes.map((code) => [STATUS_BY_ERROR_CODE[code], describeResponse(code, errorResponseSchema)]),
  );
}

function describeHostedForm(path: string, formSchema: z.ZodObject, success: Responses): RouteConfig[] {
  const bodySchema = authorizationRequestSchema.extend(formSchema.shape);
  const failure = { '4XX': { description: 'HTML page that states the error.' } };
  return [
    {
      method: 'get',
      path,
      summary: 'Show the hosted form',
      request: { query: authorizationRequestSchema },
      responses: { 200: { description: 'HTML form.' }, ...failure },
    },
    {
      method: 'post',
      path,
      summary: 'Submit the hosted form',
      request: { body: describeBody(bodySchema, 'application/x-www-form-urlencoded') },
      responses: { ...success, ...failure },
    },
  ];
}

const PROVIDER_ROUTE_ERRORS = describeErrors(
  'invalid_request',
  'unauthorized',
  'payload_too_large',
  'rate_limited',
  'timeout',
);

export const API_ROUTES: RouteConfig[] = [
  ...describeHostedForm('/auth/sign-up', signUpFormSchema, RECOVERY_CODE_PAGE),
  ...describeHostedForm('/auth/sign-in', signInFormSchema, {
    303: { description: 'Redirect to redirect_uri with code and state.' },
  }),
  ...describeHostedForm('/auth/recover', recoverFormSchema, RECOVERY_CODE_PAGE),
  {
    method: 'post',
    path: '/auth/token',
    summary: 'Exchange a single-use code for a session token',
    request: { body: describeBody(tokenRequestSchema) },
    responses: {
      200: describeResponse('The new session.', tokenResponseSchema),
      ...describeErrors('invalid_request', 'rate_limited'),
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the current session',
    security: SESSION_SECURITY,
    responses: { 204: { description: 'Signed out.' }, ...describeErrors('unauthorized') },
  },
  {
    method: 'get',
    path: '/me',
    summary: 'Get credit and entitlement',
    security: SESSION_SECURITY,
    responses: { 200: describeResponse('The account.', accountSchema), ...describeErrors('unauthorized') },
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and its sessions',
    security: SESSION_SECURITY,
    responses: { 204: { description: 'Deleted.' }, ...describeErrors('unauthorized') },
  },
  {
    method: 'post',
    path: '/reply',
    summary: 'Write, revise or polish one reply',
    security: SESSION_SECURITY,
    request: { body: describeBody(replyRequestSchema) },
    responses: {
      200: describeResponse('One reply, which costs one credit, or one free question.', replyResponseSchema),
      ...PROVIDER_ROUTE_ERRORS,
      ...describeErrors('credit_exhausted', 'generation_failed'),
    },
  },
  {
    method: 'post',
    path: '/transcribe',
    summary: 'Transcribe a recording',
    security: SESSION_SECURITY,
    request: {
      body: describeBody(
        transcriptionFieldsSchema.partial().extend({ audio: z.string().meta({ format: 'binary' }) }),
        'multipart/form-data',
      ),
    },
    responses: {
      200: describeResponse('The transcript.', transcriptionResponseSchema),
      ...PROVIDER_ROUTE_ERRORS,
      ...describeErrors('unsupported_audio', 'transcription_failed'),
    },
  },
  {
    method: 'put',
    path: '/accounts/{userId}/entitlement',
    summary: 'Report a purchase',
    security: [{ serviceToken: [] }],
    request: { params: accountPathSchema, body: describeBody(entitlementUpdateSchema) },
    responses: {
      204: { description: 'Stored.' },
      ...describeErrors('invalid_request', 'unauthorized', 'not_found'),
    },
  },
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server is running',
    responses: { 200: { description: 'Running.' } },
  },
];
