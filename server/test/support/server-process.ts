import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { SERVER_DIRECTORY } from '../../src/config/paths.js';
import { findUnusedUrl } from './loopback.js';

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Resolves to the exit code. */
  stopProcess(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs `node` with `variables` and an unused `PORT` as its whole environment, until it prints "Server started". */
export async function spawnServerProcess(
  nodeArguments: string[],
  variables: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const url = await findUnusedUrl();
  const env = { ...variables, PORT: new URL(url).port };
  const child = spawn(process.execPath, nodeArguments, { cwd: SERVER_DIRECTORY, env });
  const closeEvent = once(child, 'close');
  let output = '';

  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => {
        output += chunk;
        if (chunk.includes('Server started')) resolve();
      });
    }
    child.on('close', (exitCode) => reject(new Error(`Exit code ${exitCode}\n${output}`)));
  });

  return {
    url,
    processId: child.pid,
    getOutput: () => output,
    async stopProcess(signal) {
      child.kill(signal);
      await closeEvent;
      return child.exitCode;
    },
  };
}
