import cors from 'cors';
import express from 'express';
import {
  omitEmptyVariables,
  parseEnvironmentOrExit,
  serverEnvironmentSchema,
} from '../src/config/environment.js';
import { createLogger } from '../src/logger.js';
import { createRuntime } from '../src/runtime.js';
import { startServer } from '../src/server.js';
import { DEV_ENTITLEMENT_SERVICE_TOKEN, TEST_LOGIN } from './dev-credentials.js';
import { selectModel, selectTranscriber } from './providers.js';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const variables = omitEmptyVariables(process.env);
const environment = parseEnvironmentOrExit(serverEnvironmentSchema, {
  // A separate file keeps the test login out of the database that `npm start` opens.
  DATABASE_PATH: 'data/development.db',
  EMAIL_HASH_SECRET: 'sayso-development-email-hash-secret',
  ...variables,
  ENTITLEMENT_SERVICE_TOKEN: DEV_ENTITLEMENT_SERVICE_TOKEN,
});
environment.AUTH_REDIRECT_URIS.push(`${PREVIEW_ORIGIN}/auth`);

const model = selectModel(variables);
const transcriber = selectTranscriber(variables);
const providers = { model: model.provider, transcriber: transcriber.provider };
const runtime = createRuntime(environment, providers, createLogger());

// Does nothing when the account exists.
await runtime.services.auth.signUp(TEST_LOGIN);

const app = express().use(cors({ origin: PREVIEW_ORIGIN }), runtime.app);
await startServer({ ...runtime, app }, environment.PORT);

console.log(`Sayso server: http://localhost:${environment.PORT}
  Model:         ${model.description}
  Transcription: ${transcriber.description}
  Test login:    ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
