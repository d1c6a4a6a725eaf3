import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** The values of `BillingClient.ProductType`. */
export type PlayProductType = 'subs' | 'inapp';

export type PlayOffer = {
  /** Null for a subscription's base plan and for a one-time product. */
  offerId: string | null;
  /** Null for a one-time product. */
  offerToken: string | null;
  /** The recurring price of a subscription. */
  formattedPrice: string;
};

export type PlayPurchase = {
  productIds: string[];
  purchaseToken: string;
  state: 'purchased' | 'pending' | 'unspecified';
  isAcknowledged: boolean;
  isSuspended: boolean;
};

export type PlayPurchasesResponse = { responseCode: number; purchases: PlayPurchase[] };
type PlayOffersResponse = { responseCode: number; offers: PlayOffer[] };

/**
 * Each method connects to Play on first use and rejects with `UNAVAILABLE` if that fails.
 * Otherwise it resolves with Play's `BillingResponseCode`, uninterpreted.
 */
export interface Spec extends TurboModule {
  queryOffers(productId: string, productType: PlayProductType): Promise<PlayOffersResponse>;
  queryPurchases(productType: PlayProductType): Promise<PlayPurchasesResponse>;
  /**
   * Requires a preceding `queryOffers` for `productId`. Resolves when Play's sheet closes, with
   * `USER_CANCELED` if Play reports no result.
   */
  launchPurchaseFlow(productId: string, offerToken: string | null): Promise<PlayPurchasesResponse>;
  acknowledgePurchase(purchaseToken: string): Promise<number>;
  /** A purchase changed outside `launchPurchaseFlow`. */
  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<void>;
}

export const NativePlayBilling = TurboModuleRegistry.getEnforcing<Spec>('NinekeyPlayBilling');
