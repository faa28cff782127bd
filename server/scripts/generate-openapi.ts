import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { format, resolveConfig } from 'prettier';
import { API_ROUTES } from './api-routes.js';

const OUTPUT_PATH = fileURLToPath(new URL('../openapi.json', import.meta.url));

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
registry.registerComponent('securitySchemes', 'serviceToken', { type: 'http', scheme: 'bearer' });
API_ROUTES.forEach((route) => registry.registerPath(route));

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Sayso API', version: '1.0.0' },
});

const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
writeFileSync(OUTPUT_PATH, await format(JSON.stringify(document), formatOptions));
