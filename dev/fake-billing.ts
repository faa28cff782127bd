import { DAY_MS } from '@/constants/time';
import { type BillingPeriod, NO_ENTITLEMENT, type Subscription } from '@/domain/account';
import type { Product } from '@/domain/products';
import type { Billing } from '@/services/billing';

export const PURCHASE_OUTCOMES = ['success', 'cancel', 'failure'] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

const STORE_LATENCY_MS = 600;

const PERIOD_DAYS: Record<BillingPeriod, number> = { week: 7, month: 30, year: 365 };

const PRODUCTS: Product[] = [
  { id: 'sayso.weekly', period: 'week', price: 2.99, currencyCode: 'USD' },
  { id: 'sayso.monthly', period: 'month', price: 7.99, currencyCode: 'USD' },
  { id: 'sayso.yearly', period: 'year', price: 39.99, currencyCode: 'USD' },
];

interface FakeBillingOptions {
  getOutcome(): PurchaseOutcome;
  /** Tells the server about a purchase, as a store's notification service would. */
  reportPurchase(subscription: Subscription): Promise<void>;
}

export function createFakeBilling({ getOutcome, reportPurchase }: FakeBillingOptions): Billing {
  let subscription: Subscription | null = null;

  return {
    async getProducts() {
      await simulateLatency();
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateLatency();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (product === undefined || getOutcome() === 'failure')
        throw new Error(`Purchase of ${productId} failed`);
      if (getOutcome() === 'cancel') return 'cancelled';

      const expiresAt = new Date(Date.now() + PERIOD_DAYS[product.period] * DAY_MS).toISOString();
      subscription = { period: product.period, expiresAt };
      await reportPurchase(subscription);
      return 'purchased';
    },
    async restore() {
      await simulateLatency();
      if (subscription !== null) await reportPurchase(subscription);
    },
    getEntitlement: async () => (subscription === null ? NO_ENTITLEMENT : { active: true, ...subscription }),
  };
}

function simulateLatency(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, STORE_LATENCY_MS));
}
