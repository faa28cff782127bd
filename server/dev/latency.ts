import { setTimeout } from 'node:timers/promises';

/** Rejects with `signal.reason` when aborted, as a real provider client does. */
export async function simulateLatency(durationMs: number, signal: AbortSignal): Promise<void> {
  try {
    await setTimeout(durationMs, undefined, { signal });
  } catch {
    throw signal.reason;
  }
}
