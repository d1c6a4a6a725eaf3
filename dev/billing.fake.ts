import {
  PRODUCT_IDS,
  type Billing,
  type Product,
  type ProductId,
  type PurchaseResult,
  type StoreEntitlement,
} from '../src/services/Billing';
import { ServiceError } from '../src/services/ServiceError';
import type { Foreground } from './phone/foreground';
import { createEmitter, type PhoneContext } from './phone/PhoneContext';

export const BILLING_MODES = [
  'succeed',
  'cancelled',
  'slow',
  'offline',
  'refused',
  'pending',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export const SLOW_REPLY_MS = 3000;

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.yearly, formattedPrice: '€4.99' },
  { id: PRODUCT_IDS.lifetime, formattedPrice: '€12.99' },
];

interface BillingState extends StoreEntitlement {
  mode: BillingMode;
}

/** The store account. Its purchases survive clearing the launcher's data. */
export function createFakeBilling(context: PhoneContext, foreground: Foreground) {
  const settlements = createEmitter();
  const state = context.createState<BillingState>('billing', {
    mode: 'succeed',
    purchasedProductIds: [],
    pendingProductIds: [],
  });
  let requestCount = 0;
  let replySuspension: Promise<void> | undefined;

  function getEntitlement(): StoreEntitlement {
    return {
      purchasedProductIds: [...state.purchasedProductIds],
      pendingProductIds: [...state.pendingProductIds],
    };
  }

  async function contactStore<Reply>(createReply: () => Reply): Promise<Reply> {
    requestCount += 1;
    if (state.mode === 'offline') throw new ServiceError('UNAVAILABLE', 'The store is unreachable');
    if (state.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
    return createReply();
  }

  function completePurchase(productId: ProductId): PurchaseResult {
    if (state.mode === 'cancelled' || state.mode === 'refused') return { status: state.mode };
    if (![...state.purchasedProductIds, ...state.pendingProductIds].includes(productId)) {
      state[state.mode === 'pending' ? 'pendingProductIds' : 'purchasedProductIds'].push(productId);
    }
    return { status: 'completed', entitlement: getEntitlement() };
  }

  const service: Billing = {
    getProducts: () => contactStore(() => PRODUCTS),

    // The store's purchase sheet is an activity of its own.
    purchase: (productId) =>
      contactStore(() => foreground.runInBackground(() => completePurchase(productId))),
    restore: () => contactStore(getEntitlement),

    async currentEntitlement() {
      const entitlement = await contactStore(getEntitlement);
      await replySuspension;
      return entitlement;
    },

    subscribe: settlements.subscribe,
  };

  const controls = {
    getMode: () => state.mode,
    setMode: (mode: BillingMode) => context.updateState(state, { mode }),
    getRequestCount: () => requestCount,
    getEntitlement,

    /** Changes the account with no event: a purchase on another phone, an expiry or a refund. */
    setPurchasedProducts: (productIds: readonly ProductId[]) =>
      context.updateState(state, { purchasedProductIds: [...productIds] }),

    /** `currentEntitlement` reads the account at once, and replies when the returned function is called. */
    suspendEntitlementReplies(): () => void {
      let deliverReplies: () => void;
      replySuspension = new Promise((resolve) => (deliverReplies = resolve));
      return () => deliverReplies();
    },

    settlePendingPurchases(outcome: 'paid' | 'declined'): void {
      if (outcome === 'paid') state.purchasedProductIds.push(...state.pendingProductIds);
      context.updateState(state, { pendingProductIds: [] });
      settlements.emit();
    },
  };

  return { service, controls };
}
