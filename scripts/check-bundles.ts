// Fails when a bundle exported to dist/ is too large, or contains a module that is not production code.
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 5_500_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|e2e|server|test)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')) as ExportMetadata;

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { size } = statSync(`dist/${bundle}`);
  const { sources } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8')) as { sources: string[] };
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  if (size > MAX_BUNDLE_BYTES) throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
}
