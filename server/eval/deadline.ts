import { REQUEST_DEADLINE_MS } from '../src/middleware/abort-signal.js';

/** Resolves to `null` when `task` exceeds the deadline of `POST /reply`. */
export async function runWithDeadline<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_DEADLINE_MS);
  try {
    return await task(controller.signal);
  } catch (error) {
    if (controller.signal.aborted) return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
