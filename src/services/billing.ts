import { type Entitlement, NO_ENTITLEMENT } from '@/domain/account';
import type { Product } from '@/domain/products';

type PurchaseResult = 'purchased' | 'cancelled';

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Rejects when the purchase fails. */
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<void>;
  /** The store's record. Only the server's entitlement decides whether credit is counted. */
  getEntitlement(): Promise<Entitlement>;
}

/** Billing without a store. It has no products, so the Paywall reports that subscriptions are unavailable. */
export const unavailableBilling: Billing = {
  getProducts: () => Promise.resolve([]),
  purchase: (productId) => Promise.reject(new Error(`No store is connected to sell product ${productId}`)),
  restore: () => Promise.resolve(),
  getEntitlement: () => Promise.resolve(NO_ENTITLEMENT),
};
