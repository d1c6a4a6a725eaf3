import {
  PRODUCT_IDS,
  type Billing,
  type Product,
  type ProductId,
  type PurchaseResult,
  type StoreEntitlement,
} from '../../services/Billing';
import type { PlayOffer, PlayProductType, PlayPurchase, Spec } from '../../specs/NativePlayBilling';
import { callNative } from '../callNative';
import {
  createUnavailableError,
  isTransientFailure,
  mayHavePurchased,
  RESPONSE_CODES,
} from './responseCodes';

export type PlayStore = Omit<Spec, 'getConstants'>;

const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);
const PRODUCT_TYPES: Record<ProductId, PlayProductType> = {
  [PRODUCT_IDS.yearly]: 'subs',
  [PRODUCT_IDS.lifetime]: 'inapp',
};

/** The base plan, so that the displayed price is the one charged. */
async function findBaseOffer(
  store: PlayStore,
  productId: ProductId,
): Promise<PlayOffer | undefined> {
  const { responseCode, offers } = await store.queryOffers(productId, PRODUCT_TYPES[productId]);
  if (responseCode !== RESPONSE_CODES.OK) throw createUnavailableError('queryOffers', responseCode);
  return offers.find((offer) => offer.offerId === null);
}

async function listProducts(store: PlayStore): Promise<Product[]> {
  const products = await Promise.all(
    ALL_PRODUCT_IDS.map(async (id) => {
      const offer = await findBaseOffer(store, id);
      return offer ? [{ id, formattedPrice: offer.formattedPrice }] : [];
    }),
  );
  return products.flat();
}

/** Rejects unless both product types answer, because a partial list would read as an expiry. */
async function listPurchases(store: PlayStore): Promise<PlayPurchase[]> {
  const responses = await Promise.all(
    Object.values(PRODUCT_TYPES).map((type) => store.queryPurchases(type)),
  );
  const failure = responses.find(({ responseCode }) => responseCode !== RESPONSE_CODES.OK);
  if (failure) throw createUnavailableError('queryPurchases', failure.responseCode);
  return responses.flatMap(({ purchases }) => purchases);
}

/**
 * Play refunds a purchase that is not acknowledged within three days. If acknowledging fails, the
 * purchase is returned as pending, so that the app asks again.
 */
async function acknowledgePurchases(
  store: PlayStore,
  purchases: PlayPurchase[],
): Promise<PlayPurchase[]> {
  return Promise.all(
    purchases.map(async (purchase): Promise<PlayPurchase> => {
      if (purchase.state !== 'purchased' || purchase.isAcknowledged || purchase.isSuspended)
        return purchase;
      const responseCode = await store.acknowledgePurchase(purchase.purchaseToken);
      return responseCode === RESPONSE_CODES.OK
        ? { ...purchase, isAcknowledged: true }
        : { ...purchase, state: 'pending' };
    }),
  );
}

function toEntitlement(purchases: PlayPurchase[]): StoreEntitlement {
  const hasState = (productId: ProductId, state: PlayPurchase['state']) =>
    purchases.some(
      (purchase) =>
        purchase.state === state &&
        !purchase.isSuspended &&
        purchase.productIds.includes(productId),
    );
  return {
    purchasedProductIds: ALL_PRODUCT_IDS.filter((id) => hasState(id, 'purchased')),
    pendingProductIds: ALL_PRODUCT_IDS.filter(
      (id) => hasState(id, 'pending') && !hasState(id, 'purchased'),
    ),
  };
}

/** `flowPurchases` come from the purchase sheet, and Play's cached list can lag behind them. */
async function readEntitlement(
  store: PlayStore,
  flowPurchases: PlayPurchase[] = [],
): Promise<StoreEntitlement> {
  const newPurchases = await acknowledgePurchases(store, flowPurchases);
  const otherPurchases = (await listPurchases(store)).filter(
    (listed) => !flowPurchases.some(({ purchaseToken }) => purchaseToken === listed.purchaseToken),
  );
  return toEntitlement([...newPurchases, ...(await acknowledgePurchases(store, otherPurchases))]);
}

async function purchaseProduct(store: PlayStore, productId: ProductId): Promise<PurchaseResult> {
  const offer = await findBaseOffer(store, productId);
  if (!offer) return { status: 'refused' };

  const { responseCode, purchases } = await store.launchPurchaseFlow(productId, offer.offerToken);
  if (isTransientFailure(responseCode))
    throw createUnavailableError('launchPurchaseFlow', responseCode);
  if (!mayHavePurchased(responseCode)) return { status: 'refused' };

  const entitlement = await readEntitlement(store, purchases);
  const isListed = [...entitlement.purchasedProductIds, ...entitlement.pendingProductIds].includes(
    productId,
  );
  if (isListed) return { status: 'completed', entitlement };
  return { status: responseCode === RESPONSE_CODES.USER_CANCELED ? 'cancelled' : 'refused' };
}

/** `loadStore` is called at the first request. Play reports no purchase before then. */
export function createBilling(loadStore: () => PlayStore): Billing {
  const listeners = new Set<() => void>();
  let loadedStore: PlayStore | undefined;

  const getStore = () => {
    if (!loadedStore) {
      loadedStore = loadStore();
      loadedStore.onPurchasesUpdated(() => listeners.forEach((listener) => listener()));
    }
    return loadedStore;
  };

  const readCurrentEntitlement = () => callNative(() => readEntitlement(getStore()));
  return {
    getProducts: () => callNative(() => listProducts(getStore())),
    purchase: (productId) => callNative(() => purchaseProduct(getStore(), productId)),
    // Play has no restore call: the purchase list of the signed-in account is the restored state.
    restore: readCurrentEntitlement,
    currentEntitlement: readCurrentEntitlement,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
