import { impactAsync } from 'expo-haptics';

import type { AudioFile } from '@/api/types';
import { MAX_RECORDING_MS } from '@/domain/dictation';
import type { Recorder } from '@/services/microphone';

export const METERING_INTERVAL_MS = 100;

export interface RecordingProgress {
  remainingMs: number;
  levelsDb: number[];
}

/**
 * Records until `stopSignal` aborts or `MAX_RECORDING_MS` elapses. The elapsed time comes from a monotonic
 * clock, because some recorders always report a duration of 0.
 */
export async function recordAudio(
  recorder: Recorder,
  stopSignal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<{ audio: AudioFile; levelsDb: number[] }> {
  // iOS suppresses haptics while the microphone is recording.
  void impactAsync();
  await recorder.startRecording();

  const deadline = performance.now() + MAX_RECORDING_MS;
  const stopPromise = new Promise((resolve) => stopSignal.addEventListener('abort', resolve));
  let levelsDb: number[] = [];
  while (!stopSignal.aborted && performance.now() < deadline) {
    const levelDb = recorder.getLevelDb();
    if (levelDb !== undefined) levelsDb = [...levelsDb, levelDb];
    onProgress({ remainingMs: deadline - performance.now(), levelsDb });
    // Android suspends timers in the background, so a stop must not wait for this one.
    await Promise.race([stopPromise, new Promise((resolve) => setTimeout(resolve, METERING_INTERVAL_MS))]);
  }

  const audio = await recorder.stopRecording();
  void impactAsync();
  return { audio, levelsDb };
}
