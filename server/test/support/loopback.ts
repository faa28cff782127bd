import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

/** Returns the server's base URL. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function findUnusedUrl(): Promise<string> {
  const server = createServer();
  const url = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return url;
}
