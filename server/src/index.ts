import { parseEnvironmentOrExit, productionEnvironmentSchema } from './config/environment.js';
import { createLogger } from './logger.js';
import { createConfiguredModel, createConfiguredTranscriber } from './providers/index.js';
import { createRuntime } from './runtime.js';
import { startServer } from './server.js';

const environment = parseEnvironmentOrExit(productionEnvironmentSchema, process.env);
const providers = {
  model: createConfiguredModel(environment),
  transcriber: createConfiguredTranscriber(environment),
};

await startServer(createRuntime(environment, providers, createLogger()), environment.PORT);
