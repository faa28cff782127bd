import { describe, expect, it } from 'vitest';
import { createApiClient, sendInBackground } from './support/clients.js';
import { respondWithReply, withholdResponse } from './support/mock-provider.js';
import { waitUntil } from './support/resources.js';
import { createProcessContext } from './support/test-context.js';

const ENTRY_PATH = 'src/index.ts';

async function startSignedUpServer() {
  const context = await createProcessContext(ENTRY_PATH);
  const server = await context.startProcess();
  return { ...context, server, client: await server.auth.completeForm('sign-up') };
}

describe('the production entry', () => {
  it('exits with a message that names each missing variable', async () => {
    const { startProcess } = await createProcessContext(ENTRY_PATH, {
      EMAIL_HASH_SECRET: undefined,
      MODEL_BASE_URL: undefined,
      MODEL_NAME: '',
    });

    await expect(startProcess()).rejects.toThrow(
      /Exit code 1.*EMAIL_HASH_SECRET: Missing.*MODEL_BASE_URL: Missing.*MODEL_NAME: Missing/s,
    );
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const { client, provider, server } = await startSignedUpServer();
    provider.generate.mockImplementation(withholdResponse);
    const pendingResponse = sendInBackground(client.postReply().set('Connection', 'keep-alive'));
    const modelCall = await waitUntil(() => provider.calls[0]);

    const pendingExitCode = server.stopProcess('SIGTERM');
    await waitUntil(() => server.getOutput().includes('Server stopping'));
    respondWithReply(modelCall.res);

    expect((await pendingResponse).status).toBe(200);
    expect(await pendingExitCode).toBe(0);
  });

  it('debits nothing for a request that SIGKILL interrupted', async () => {
    const { client, provider, server, startProcess } = await startSignedUpServer();
    provider.review.mockImplementation(withholdResponse);
    sendInBackground(client.postReply());
    await waitUntil(() => provider.review.mock.lastCall);

    await server.stopProcess('SIGKILL');
    const { url } = await startProcess();

    expect(await createApiClient(url, client.token).getCreditRemaining()).toBe(20);
  });

  it('keeps the debit of a delivered reply across SIGKILL', async () => {
    const { client, server, startProcess } = await startSignedUpServer();
    await client.postReply().expect(200);

    await server.stopProcess('SIGKILL');
    const { url } = await startProcess();

    expect((await createApiClient(url, client.token).postReply()).body.creditRemaining).toBe(18);
  });
});
