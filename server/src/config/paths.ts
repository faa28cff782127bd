import { join } from 'node:path';

// src/config and dist/config have the same depth, so these paths hold before and after the build.
export const SERVER_DIRECTORY = join(import.meta.dirname, '..', '..');

export const MIGRATIONS_DIRECTORY = join(SERVER_DIRECTORY, 'migrations');
export const PUBLIC_DIRECTORY = join(SERVER_DIRECTORY, 'public');
export const VIEWS_DIRECTORY = join(SERVER_DIRECTORY, 'views');
