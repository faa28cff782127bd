import { describe, expect, it } from 'vitest';
import { REPLY_TEXT } from '../test/support/builders.js';
import { createApiClient } from '../test/support/clients.js';
import { createProcessContext } from '../test/support/test-context.js';
import { DEV_ENTITLEMENT_SERVICE_TOKEN, TEST_LOGIN } from './dev-credentials.js';

const EMPTY_VARIABLES = {
  EMAIL_HASH_SECRET: '',
  MODEL_BASE_URL: '',
  MODEL_API_KEY: '',
  MODEL_NAME: '',
  TRANSCRIPTION_BASE_URL: '',
  TRANSCRIPTION_API_KEY: '',
  TRANSCRIPTION_MODEL_NAME: '',
};

async function startDevServer(variableOverrides) {
  const { startProcess } = await createProcessContext('dev/index.ts', variableOverrides);
  const server = await startProcess();
  return { ...server, client: await server.auth.completeForm('sign-in', TEST_LOGIN) };
}

describe('the dev entry', () => {
  it('uses the stand-ins when no provider is configured', async () => {
    const { client } = await startDevServer(EMPTY_VARIABLES);

    expect((await client.postReply({ gist: 'sounds good' })).body.reply).toBe('Sounds good.');
    expect((await client.postAudio({ vocabulary: ['Brno'] })).body.text).toContain('Brno');
  });

  it('uses the model that the MODEL_ variables name', async () => {
    const { client } = await startDevServer({});

    expect((await client.postReply()).body.reply).toBe(REPLY_TEXT);
  });

  it('exits when the model is only partly configured', async () => {
    await expect(startDevServer({ MODEL_NAME: '' })).rejects.toThrow('MODEL_NAME: Missing');
  });

  it('lets the browser preview sign in', async () => {
    const { auth } = await startDevServer(EMPTY_VARIABLES);
    const redirect = await auth.submitForm('sign-in', {
      ...TEST_LOGIN,
      redirect_uri: 'http://localhost:8081/auth',
    });

    const response = await auth.exchangeCode(redirect).expect(200);

    expect(response.headers['access-control-allow-origin']).toBe('http://localhost:8081');
  });

  it('accepts the dev service token on the entitlement route', async () => {
    const { client, url } = await startDevServer(EMPTY_VARIABLES);
    const { userId } = await client.getAccount();

    await createApiClient(url, DEV_ENTITLEMENT_SERVICE_TOKEN)
      .http.put(`/accounts/${userId}/entitlement`)
      .send({ period: 'month', expiresAt: '2999-01-01T00:00:00Z' });

    expect((await client.getAccount()).entitlement.active).toBe(true);
  });
});
