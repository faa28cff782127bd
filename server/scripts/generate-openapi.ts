import { writeFileSync } from 'node:fs';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { API_ROUTES } from './api-routes.js';

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
registry.registerComponent('securitySchemes', 'serviceToken', { type: 'http', scheme: 'bearer' });
API_ROUTES.forEach((route) => registry.registerPath(route));

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Sayso API', version: '1.0.0' },
});

writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
