import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { listenOnLoopback } from './loopback.js';

// Each resource here is released when the test that created it finishes.

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'sayso-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function startHttpServer(requestListener) {
  const server = createServer(requestListener);
  onTestFinished(() => server.close().closeAllConnections());
  return listenOnLoopback(server);
}

export function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}

export function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
}

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 20_000, interval: 10 });
}

export function readDirectoryContents(directory) {
  return readdirSync(directory)
    .map((fileName) => readFileSync(join(directory, fileName), 'latin1'))
    .join('\n');
}

export function readFixture(fileName) {
  return readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url));
}
