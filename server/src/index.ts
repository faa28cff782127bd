import { parseEnvironmentOrExit, productionEnvironmentSchema } from './config/environment.js';
import { createLogger } from './logger.js';
import { createConfiguredProviders } from './providers/index.js';
import { createRuntime } from './runtime.js';
import { startServer } from './server.js';

const environment = parseEnvironmentOrExit(productionEnvironmentSchema, process.env);
const providers = createConfiguredProviders(environment);

await startServer(createRuntime(environment, providers, createLogger()), environment.PORT);
