import { DAY_MS } from '@/constants/time';

export const RETENTION_OPTIONS = [0, 1, 7, 14, 30] as const;

export type RetentionDays = (typeof RETENTION_OPTIONS)[number];

export interface Settings {
  /** 0 deletes a reply as soon as it is copied. */
  retentionDays: RetentionDays;
  memoryEnabled: boolean;
  dictationConsent: boolean;
  dictationConsentAt: string | null;
}

/** A reply has expired when its `copiedAt` is earlier than the returned timestamp. */
export function getRetentionCutoff(retentionDays: RetentionDays, now: Date): string {
  return new Date(now.getTime() - retentionDays * DAY_MS).toISOString();
}
