import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './scripts/chromium';

const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };
const COLOR_SCHEMES = ['dark', 'light'] as const;

export default defineConfig({
  outputDir: 'test-results/playwright',
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: 'http://localhost:8081',
    viewport: VIEWPORTS.regular,
    actionTimeout: 30_000,
    navigationTimeout: 240_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: getChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'docs', testDir: 'e2e/docs', use: { deviceScaleFactor: 2 } },
    ...Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
      COLOR_SCHEMES.map((colorScheme) => ({
        name: `states-${size}-${colorScheme}`,
        testDir: 'e2e/states',
        use: { viewport, colorScheme },
      })),
    ),
  ],
  webServer: {
    command: 'npm run dev',
    url: 'http://localhost:8081',
    timeout: 180_000,
    reuseExistingServer: process.env.REUSE_DEV_SERVER === '1',
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    env: {
      DATABASE_PATH: ':memory:',
      RATE_LIMIT_PER_MINUTE: '1000',
      // Empty values override server/.env, so that the tests always use the stand-in providers.
      MODEL_BASE_URL: '',
      MODEL_API_KEY: '',
      MODEL_NAME: '',
      TRANSCRIPTION_BASE_URL: '',
      TRANSCRIPTION_API_KEY: '',
      TRANSCRIPTION_MODEL_NAME: '',
    },
  },
});
