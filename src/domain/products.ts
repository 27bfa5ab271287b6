const WEEKS_PER_YEAR = 52;
const FLOAT_TOLERANCE = 1e-9;

export type PlanId = 'weekly' | 'yearly';

export interface Product {
  readonly planId: PlanId;
  /** Per billing period, in major units of `currencyCode`. */
  readonly price: number;
  readonly currencyCode: string;
  /** 0 if the plan has no trial, or the user has had it. */
  readonly trialDays: number;
}

export function getWeeklyPrice(product: Product): number {
  return product.planId === 'yearly' ? product.price / WEEKS_PER_YEAR : product.price;
}

/**
 * The fraction that `product` saves on the most expensive of `products`, rounded down to a whole
 * percent.
 */
export function computeSaving(product: Product, products: readonly Product[]): number {
  const highestWeeklyPrice = Math.max(...products.map(getWeeklyPrice));
  const percent = 100 * (1 - getWeeklyPrice(product) / highestWeeklyPrice);
  return Math.floor(percent + FLOAT_TOLERANCE) / 100;
}
