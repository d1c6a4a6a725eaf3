import type { Unsubscribe } from './Unsubscribe';

export const PRODUCT_IDS = { yearly: 'premium_yearly', lifetime: 'premium_lifetime' } as const;

export type Plan = keyof typeof PRODUCT_IDS;
export type ProductId = (typeof PRODUCT_IDS)[Plan];

export interface Product {
  id: ProductId;
  /** Localised by the store, with the currency. */
  formattedPrice: string;
}

/** What the store lists for this account. Every purchased product has been acknowledged. */
export interface StoreEntitlement {
  purchasedProductIds: ProductId[];
  pendingProductIds: ProductId[];
}

export type PurchaseResult =
  | { status: 'completed'; entitlement: StoreEntitlement }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** Every method contacts the store, and rejects with `UNAVAILABLE` when it is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** A `completed` result lists `productId` as purchased or as pending. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  currentEntitlement(): Promise<StoreEntitlement>;
  /** Notifies when a purchase settles outside `purchase`. Subscribing does not contact the store. */
  subscribe(listener: () => void): Unsubscribe;
}
