import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { REQUEST_DEADLINE_MS } from './middleware/abort-signal.js';
import type { Runtime } from './runtime.js';

// Above the 60 s idle timeout of common proxies, so that a proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = REQUEST_DEADLINE_MS + 1_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

/** Resolves once listening. On SIGTERM or SIGINT, finishes the requests in progress and closes the database. */
export async function startServer({ app, database, logger }: Runtime, port: number): Promise<void> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  server.on('close', () => database.close());
  await once(server.listen(port), 'listening');

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      // Ctrl-C arrives twice: from the terminal and from npm.
      if (!server.listening) return;
      drainConnections(server);
      logger.writeEntry('info', 'Server stopping');
    });
  }
  logger.writeEntry('info', 'Server started');
}

function drainConnections(server: Server): void {
  server.close();
  // close() leaves a busy keep-alive connection open after its response.
  setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
}
