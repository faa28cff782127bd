import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createApiClient } from './api-client';

let server;

async function connectClient(handleRequest, timeoutMs) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createApiClient(`http://127.0.0.1:${server.address().port}`, timeoutMs);
}

const createResponder = (status, body) => (_, response) => response.writeHead(status).end(body);

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

describe('createApiClient', () => {
  it('sends the request body with the bearer token', async () => {
    const client = await connectClient(async (request, response) => {
      const { url, headers } = request;
      response.end(JSON.stringify({ url, authorization: headers.authorization, body: await json(request) }));
    });

    const echo = await client.requestReply('token-1', { gist: 'żółć' });

    expect(echo).toEqual({ url: '/reply', authorization: 'Bearer token-1', body: { gist: 'żółć' } });
  });

  it('accepts a 204 response', async () => {
    const client = await connectClient(createResponder(204));

    await expect(client.deleteAccount('token-1')).resolves.toBeFalsy();
  });

  it.each([
    ['an API error', 402, '{"error":{"code":"credit_exhausted"}}', 'credit_exhausted'],
    ['an unknown error code', 418, '{"error":{"code":"added_later"}}', 'internal_error'],
    ['a 401 from a proxy', 401, '<html></html>', 'unreachable'],
    ['an HTML page with status 200', 200, '<html></html>', 'unreachable'],
  ])('maps %s', async (_, status, body, expectedCode) => {
    const client = await connectClient(createResponder(status, body));

    await expect(client.deleteAccount('token-1')).rejects.toMatchObject({ code: expectedCode });
  });

  it('maps a connection reset to unreachable', async () => {
    const client = await connectClient((request) => request.socket.destroy());

    await expect(client.getAccount('token-1')).rejects.toMatchObject({ code: 'unreachable' });
  });

  it.each([
    ['a connection reset', (request) => request.socket.destroy(), 'timeout'],
    ['an API error', createResponder(402, '{"error":{"code":"credit_exhausted"}}'), 'credit_exhausted'],
  ])('maps %s that is delivered after the deadline', async (_, handleRequest, expectedCode) => {
    const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
    const client = await connectClient((request, response) => {
      clock.mockReturnValue(31_000);
      handleRequest(request, response);
    });

    await expect(client.getAccount('token-1')).rejects.toMatchObject({ code: expectedCode });
  });

  it('maps a missing response to timeout', async () => {
    const client = await connectClient(() => undefined, 50);

    await expect(client.getAccount('token-1')).rejects.toMatchObject({ code: 'timeout' });
  });
});
