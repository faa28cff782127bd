import { SECOND_MS } from '@/constants/time';

export const MAX_RECORDING_MS = 60 * SECOND_MS;

const SILENCE_LEVEL_DB = -50;
const FULL_SCALE_LEVEL_DB = -10;

/** A recording without metering samples is not silent: some recorders report none. */
export function isSilent(levelsDb: number[]): boolean {
  return levelsDb.length > 0 && levelsDb.every((levelDb) => levelDb <= SILENCE_LEVEL_DB);
}

/** Maps a level in decibels to the range 0 to 1. */
export function normalizeLevel(levelDb: number): number {
  const fraction = (levelDb - SILENCE_LEVEL_DB) / (FULL_SCALE_LEVEL_DB - SILENCE_LEVEL_DB);
  return Math.min(1, Math.max(0, fraction));
}
