import type { BillingPeriod } from './account';

export interface Product {
  id: string;
  period: BillingPeriod;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

const WEEKS_PER_YEAR = 52;
const PERIODS_PER_YEAR: Record<BillingPeriod, number> = { week: WEEKS_PER_YEAR, month: 12, year: 1 };

export function getWeeklyPrice(product: Product): number {
  return (product.price * PERIODS_PER_YEAR[product.period]) / WEEKS_PER_YEAR;
}

export function sortByWeeklyPrice(products: Product[]): Product[] {
  return [...products].sort((first, second) => getWeeklyPrice(first) - getWeeklyPrice(second));
}
