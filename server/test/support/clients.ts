import supertest from 'supertest';
import { AUTHORIZATION_REQUEST, buildWriteRequest, CODE_VERIFIER, CREDENTIALS } from './builders.js';
import { readFixture } from './resources.js';

const CONTINUE_LINK_PATTERN = /href="([^"]+)">Continue</;
const RECOVERY_CODE_PATTERN = /<code[^>]*>([^<]+)</;

export function createApiClient(url, token) {
  const http = supertest.agent(url).auth(token, { type: 'bearer' });

  return {
    http,
    token,
    getAccount: async () => (await http.get('/me').expect(200)).body,
    getCreditRemaining: async () => (await http.get('/me').expect(200)).body.creditRemaining,
    postReply: (overrides = {}) => http.post('/reply').send(buildWriteRequest(overrides)),
    postAudio: ({ audio = readFixture('tone-1s.m4a'), vocabulary = [] } = {}) =>
      http.post('/transcribe').attach('audio', audio, 'recording.m4a').field('vocabulary', vocabulary),
  };
}

/** Uses the hosted pages as the system browser and the app do. */
export function createAuthClient(url) {
  const http = supertest(url);

  const openForm = (formName, query = {}) =>
    http.get(`/auth/${formName}`).query({ ...AUTHORIZATION_REQUEST, ...query });

  const submitForm = (formName, fields = {}) =>
    http
      .post(`/auth/${formName}`)
      .type('form')
      .send({ ...AUTHORIZATION_REQUEST, ...CREDENTIALS, ...fields });

  const exchangeCode = (formResponse, codeVerifier = CODE_VERIFIER) =>
    http
      .post('/auth/token')
      .send({ code: getContinueUrl(formResponse).searchParams.get('code'), codeVerifier });

  async function completeForm(formName, fields = {}) {
    const formResponse = await submitForm(formName, fields);
    const { body } = await exchangeCode(formResponse).expect(200);
    const recoveryCode = formResponse.text.match(RECOVERY_CODE_PATTERN)?.[1];
    return { ...createApiClient(url, body.token), recoveryCode };
  }

  return { http, openForm, submitForm, exchangeCode, completeForm };
}

export function getContinueUrl({ headers, text }) {
  return new URL(headers.location ?? text.match(CONTINUE_LINK_PATTERN)[1].replaceAll('&amp;', '&'));
}

/** Sends a supertest request without waiting. Resolves to its response, or to its network error. */
export function sendInBackground(request) {
  return request.catch((error) => error);
}
