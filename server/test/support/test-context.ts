import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { productionEnvironmentSchema } from '../../src/config/environment.js';
import { createLogger } from '../../src/logger.js';
import { createConfiguredProviders } from '../../src/providers/index.js';
import { createRuntime } from '../../src/runtime.js';
import { buildVariables } from './builders.js';
import { createApiClient, createAuthClient } from './clients.js';
import { startMockProvider } from './mock-provider.js';
import { createTemporaryDirectory, readDirectoryContents, startHttpServer } from './resources.js';
import { spawnServerProcess } from './server-process.js';

export const FIXED_USER_EMAIL = 'fixed-user@example.com';
export const UNUSABLE_HASHES = { passwordHash: '', recoveryCodeHash: '' };

async function createInfrastructure(variableOverrides) {
  const provider = await startMockProvider();
  const directory = createTemporaryDirectory();
  const variables = { ...buildVariables(provider.url, join(directory, 'sayso.db')), ...variableOverrides };
  return { provider, variables, readServerFiles: () => readDirectoryContents(directory) };
}

/**
 * The real app, database file and provider clients in this process, against a mock provider. `client` has a
 * token issued for a fixed user; `auth` signs in through the hosted pages.
 */
export async function createTestContext(variableOverrides = {}, providerOverrides = {}) {
  const { provider, variables, readServerFiles } = await createInfrastructure(variableOverrides);
  const environment = productionEnvironmentSchema.parse(variables);
  const providers = { ...createConfiguredProviders(environment), ...providerOverrides };
  const logEntries = [];
  const logger = createLogger({ write: (line) => logEntries.push(JSON.parse(line)) });

  const { app, database, services } = createRuntime(environment, providers, logger);
  onTestFinished(() => void database.close());
  const url = await startHttpServer(app);

  const userId = services.account.createAccount(FIXED_USER_EMAIL, UNUSABLE_HASHES);
  const client = createApiClient(url, services.session.createSession(userId));
  const auth = createAuthClient(url);
  return { url, client, auth, userId, provider, database, services, logEntries, readServerFiles };
}

/** For tests of an entry point. Each `startProcess` call runs it as a child process on the same database file. */
export async function createProcessContext(entryPath, variableOverrides = {}) {
  const { provider, variables, readServerFiles } = await createInfrastructure(variableOverrides);

  async function startProcess() {
    const server = await spawnServerProcess(['--import', 'tsx', entryPath], variables);
    onTestFinished(async () => void (await server.stopProcess('SIGKILL')));
    return { ...server, auth: createAuthClient(server.url) };
  }

  return { provider, startProcess, readServerFiles };
}
