import { describe, expect, it } from 'vitest';
import { CREDENTIALS } from './support/builders.js';
import { getContinueUrl } from './support/clients.js';
import {
  respondWithCompletion,
  respondWithError,
  respondWithOutput,
  respondWithTranscript,
} from './support/mock-provider.js';
import { waitUntil } from './support/resources.js';
import { createProcessContext, createTestContext } from './support/test-context.js';

const SENTINEL = 'zqxsentinel';

const REPLY_FIELDS = {
  action: 'revise',
  capturedText: SENTINEL,
  gist: SENTINEL,
  previousReply: SENTINEL,
  instruction: SENTINEL,
  languageHint: SENTINEL,
  clarification: { question: SENTINEL, answer: SENTINEL },
};

async function sendSuccessfulRequests({ client, provider }) {
  provider.generate.mockImplementation(respondWithOutput({ reply: SENTINEL }));
  provider.transcribe.mockImplementation(respondWithTranscript(SENTINEL));
  await client.postReply(REPLY_FIELDS).set('User-Agent', SENTINEL).expect(200);
  await client.postAudio({ vocabulary: [SENTINEL] }).expect(200);
}

async function sendInvalidRequests({ client }) {
  await client.http.post('/reply').type('json').send(`{"gist": ${SENTINEL}`).expect(400);
  await client.postReply({ ...REPLY_FIELDS, mode: SENTINEL }).expect(400);
  await client.postReply({ gist: SENTINEL.repeat(30_000) }).expect(413);
  await client.postAudio({ audio: Buffer.from(SENTINEL) }).expect(415);
  await client.http.post('/transcribe').attach(SENTINEL, Buffer.from(SENTINEL), SENTINEL).expect(400);
  await client.http.get(`/${SENTINEL}?text=${SENTINEL}`).expect(404);
  await client.http.put(`/accounts/${SENTINEL}%E0/entitlement`).expect(400);
}

async function sendRequestsToFailingProvider({ client, provider }) {
  provider.generate.mockImplementationOnce(respondWithError(400));
  provider.generate.mockImplementationOnce(respondWithCompletion({}, { message: { content: SENTINEL } }));
  provider.transcribe.mockImplementation(respondWithError(500));
  await client.postReply(REPLY_FIELDS).expect(502);
  await client.postAudio({ vocabulary: [SENTINEL] }).expect(502);
}

async function sendWrongCredentials({ auth }) {
  const fields = {
    email: `${SENTINEL}@example.com`,
    password: SENTINEL,
    recovery_code: SENTINEL,
    state: SENTINEL,
  };
  await auth.submitForm('sign-in', fields).set('X-Forwarded-For', SENTINEL).expect(401);
  await auth.submitForm('recover', fields).expect(401);
  await auth.http.post('/reply').auth(SENTINEL, { type: 'bearer' }).send(REPLY_FIELDS).expect(401);
}

describe('request text', () => {
  it.each([
    ['successful requests', sendSuccessfulRequests],
    ['invalid requests', sendInvalidRequests],
    ['provider errors that quote it', sendRequestsToFailingProvider],
    ['wrong credentials', sendWrongCredentials],
  ])('is in no output of the process and no server file after %s', async (_title, sendRequests) => {
    const { provider, startProcess, readServerFiles } = await createProcessContext('src/index.ts');
    const { auth, getOutput, stopProcess } = await startProcess();

    await sendRequests({ auth, provider, client: await auth.completeForm('sign-up') });

    expect(readServerFiles().includes(SENTINEL)).toBe(false);
    await stopProcess('SIGTERM');
    expect(getOutput()).toContain('requestId');
    expect(getOutput()).not.toContain(SENTINEL);
  });

  it('is in neither the log nor the response after an unexpected error that quotes it', async () => {
    const model = { createCompletion: ({ userMessage }) => Promise.reject(new TypeError(userMessage)) };
    const { client, logEntries } = await createTestContext({}, { model });

    const response = await client.postReply(REPLY_FIELDS).expect(500);

    await waitUntil(() => logEntries.some(({ msg }) => msg === 'Request failed: internal_error'));
    expect(JSON.stringify([logEntries, response.body])).not.toContain(SENTINEL);
  });
});

describe('the log of a Write', () => {
  it('holds only the request id, the user id and token counts', async () => {
    const { client, userId, logEntries } = await createTestContext();

    const response = await client.postReply();

    const fields = {
      level: 30,
      time: expect.any(String),
      requestId: response.headers['x-request-id'],
      userId,
    };
    await waitUntil(() => logEntries.length > 0);
    expect(logEntries).toEqual([{ ...fields, msg: 'Request completed', inputTokens: 200, outputTokens: 40 }]);
  });
});

describe('the database', () => {
  it('holds no password, recovery code, authorization code or session token', async () => {
    const { auth, readServerFiles } = await createTestContext();

    const { token, recoveryCode } = await auth.completeForm('sign-up');
    const code = getContinueUrl(await auth.submitForm('sign-in')).searchParams.get('code');

    const secrets = [CREDENTIALS.password, recoveryCode, recoveryCode.replaceAll('-', ''), code, token];
    expect(secrets.filter((secret) => readServerFiles().includes(secret))).toEqual([]);
  });
});
