import { PRODUCT_IDS, type Plan } from '../../services/Billing';
import type { PaywallProducts } from './paywallSlice';

const PLANS: Plan[] = ['yearly', 'lifetime'];

export interface Offer {
  plan: Plan;
  /** Null while the prices are loading. */
  price: string | null;
}

/** The store leaves out a product that it does not sell in the user's country. */
export function getOffers(products: PaywallProducts): Offer[] {
  if (products === 'unreachable') return [];
  if (products === 'loading') return PLANS.map((plan) => ({ plan, price: null }));
  return PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
    return product ? [{ plan, price: product.formattedPrice }] : [];
  });
}
