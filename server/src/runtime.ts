import type { Database } from 'better-sqlite3';
import type { Express } from 'express';
import { createApp } from './app.js';
import type { ServerEnvironment } from './config/environment.js';
import { openDatabase } from './database/index.js';
import type { Logger } from './logger.js';
import type { Providers } from './providers/index.js';
import { createServices, type Services } from './services.js';

export interface Runtime {
  app: Express;
  database: Database;
  services: Services;
  logger: Logger;
}

/** The composition root that every entry point shares. */
export function createRuntime(environment: ServerEnvironment, providers: Providers, logger: Logger): Runtime {
  const database = openDatabase(environment.DATABASE_PATH);
  const services = createServices({ environment, database, providers, logger });
  return { app: createApp({ environment, services, logger }), database, services, logger };
}
