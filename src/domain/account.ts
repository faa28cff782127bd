export type BillingPeriod = 'week' | 'month' | 'year';

export interface Session {
  token: string;
  userId: string;
}

export interface Entitlement {
  active: boolean;
  period: BillingPeriod | null;
  expiresAt: string | null;
}

export interface Subscription {
  period: BillingPeriod;
  expiresAt: string;
}

export const NO_ENTITLEMENT: Entitlement = { active: false, period: null, expiresAt: null };

/** Checks the expiry too, because a cached entitlement can expire while the phone is offline. */
export function findSubscription({ active, period, expiresAt }: Entitlement, now: Date): Subscription | null {
  if (!active || period === null || expiresAt === null) return null;
  return new Date(expiresAt) > now ? { period, expiresAt } : null;
}
