import type { EventSubscription } from 'react-native';

import { PRODUCT_IDS } from '../../services/Billing';
import type { PlayPurchase } from '../../specs/NativePlayBilling';
import { createBilling, type PlayStore } from './createBilling';
import { RESPONSE_CODES } from './responseCodes';

const { yearly, lifetime } = PRODUCT_IDS;
const OK: number = RESPONSE_CODES.OK;
const OFFERS = {
  subs: [
    { offerId: 'discount', offerToken: 'discount-token', formattedPrice: '$1.99' },
    { offerId: null, offerToken: 'base-token', formattedPrice: '$4.99' },
  ],
  inapp: [{ offerId: null, offerToken: null, formattedPrice: '$14.99' }],
};

function createPurchase(productId: string, overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: [productId],
    purchaseToken: `${productId}-token`,
    state: 'purchased',
    isAcknowledged: true,
    isSuspended: false,
    ...overrides,
  };
}

function setUpBilling(listedPurchases: PlayPurchase[] = []) {
  const store = {
    queryOffers: jest.fn(async (_productId: string, type: 'subs' | 'inapp') => ({
      responseCode: OK,
      offers: OFFERS[type],
    })),
    queryPurchases: jest.fn(async (type: string) => ({
      responseCode: OK,
      purchases: listedPurchases.filter(({ productIds }) =>
        productIds.includes(type === 'subs' ? yearly : lifetime),
      ),
    })),
    launchPurchaseFlow: jest.fn(async () => ({
      responseCode: OK,
      purchases: [] as PlayPurchase[],
    })),
    acknowledgePurchase: jest.fn(async (): Promise<number> => OK),
    onPurchasesUpdated: jest.fn((_listener: () => void) => ({}) as EventSubscription),
  } satisfies PlayStore;
  return { billing: createBilling(() => store), store };
}

describe('getProducts', () => {
  test('gives the base price of each product', async () => {
    expect(await setUpBilling().billing.getProducts()).toEqual([
      { id: yearly, formattedPrice: '$4.99' },
      { id: lifetime, formattedPrice: '$14.99' },
    ]);
  });

  test('omits a product that Play does not offer', async () => {
    const { billing, store } = setUpBilling();
    store.queryOffers.mockResolvedValueOnce({ responseCode: OK, offers: [] });
    expect(await billing.getProducts()).toEqual([{ id: lifetime, formattedPrice: '$14.99' }]);
  });

  test('rejects with UNAVAILABLE when offline', async () => {
    const { billing, store } = setUpBilling();
    store.queryOffers.mockResolvedValue({ responseCode: RESPONSE_CODES.NETWORK_ERROR, offers: [] });
    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'UNAVAILABLE' });
  });
});

describe('currentEntitlement', () => {
  test('acknowledges only the purchases that need it', async () => {
    const { billing, store } = setUpBilling([
      createPurchase(yearly),
      createPurchase(lifetime, { isAcknowledged: false }),
    ]);
    expect((await billing.currentEntitlement()).purchasedProductIds).toEqual([yearly, lifetime]);
    expect(store.acknowledgePurchase.mock.calls).toEqual([[`${lifetime}-token`]]);
  });

  test('lists a purchase as pending when acknowledging it fails', async () => {
    const { billing, store } = setUpBilling([createPurchase(lifetime, { isAcknowledged: false })]);
    store.acknowledgePurchase.mockResolvedValue(RESPONSE_CODES.NETWORK_ERROR);
    expect(await billing.currentEntitlement()).toEqual({
      purchasedProductIds: [],
      pendingProductIds: [lifetime],
    });
  });

  test('does not acknowledge a pending payment', async () => {
    const { billing, store } = setUpBilling([
      createPurchase(yearly, { state: 'pending', isAcknowledged: false }),
    ]);
    expect((await billing.currentEntitlement()).pendingProductIds).toEqual([yearly]);
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('grants nothing for a suspended subscription', async () => {
    const { billing } = setUpBilling([createPurchase(yearly, { isSuspended: true })]);
    expect(await billing.currentEntitlement()).toEqual({
      purchasedProductIds: [],
      pendingProductIds: [],
    });
  });

  test('rejects when one product type does not answer', async () => {
    const { billing, store } = setUpBilling();
    store.queryPurchases.mockResolvedValueOnce({
      responseCode: RESPONSE_CODES.ERROR,
      purchases: [],
    });
    await expect(billing.currentEntitlement()).rejects.toMatchObject({ code: 'UNAVAILABLE' });
  });
});

describe('purchase', () => {
  const newPurchaseResponse = {
    responseCode: OK,
    purchases: [createPurchase(yearly, { isAcknowledged: false })],
  };
  const cancelledResponse = { responseCode: RESPONSE_CODES.USER_CANCELED, purchases: [] };

  test('opens the purchase sheet with the base plan', async () => {
    const { billing, store } = setUpBilling();
    await billing.purchase(yearly);
    expect(store.launchPurchaseFlow).toHaveBeenCalledWith(yearly, 'base-token');
  });

  test('completes before the purchase list includes the product', async () => {
    const { billing, store } = setUpBilling();
    store.launchPurchaseFlow.mockResolvedValue(newPurchaseResponse);
    expect(await billing.purchase(yearly)).toEqual({
      status: 'completed',
      entitlement: { purchasedProductIds: [yearly], pendingProductIds: [] },
    });
  });

  test('acknowledges the purchase even when the following query fails', async () => {
    const { billing, store } = setUpBilling();
    store.launchPurchaseFlow.mockResolvedValue(newPurchaseResponse);
    store.queryPurchases.mockResolvedValue({ responseCode: RESPONSE_CODES.ERROR, purchases: [] });
    await expect(billing.purchase(yearly)).rejects.toMatchObject({ code: 'UNAVAILABLE' });
    expect(store.acknowledgePurchase).toHaveBeenCalledWith(`${yearly}-token`);
  });

  test('is cancelled when the sheet was closed before the payment', async () => {
    const { billing, store } = setUpBilling();
    store.launchPurchaseFlow.mockResolvedValue(cancelledResponse);
    expect(await billing.purchase(yearly)).toEqual({ status: 'cancelled' });
  });

  test('completes when the sheet was closed after the payment', async () => {
    const { billing, store } = setUpBilling([createPurchase(yearly, { isAcknowledged: false })]);
    store.launchPurchaseFlow.mockResolvedValue(cancelledResponse);
    expect(await billing.purchase(yearly)).toMatchObject({ status: 'completed' });
    expect(store.acknowledgePurchase).toHaveBeenCalledWith(`${yearly}-token`);
  });

  test('rejects with UNAVAILABLE when a cancellation cannot be verified', async () => {
    const { billing, store } = setUpBilling();
    store.launchPurchaseFlow.mockResolvedValue(cancelledResponse);
    store.queryPurchases.mockResolvedValue({ responseCode: RESPONSE_CODES.ERROR, purchases: [] });
    await expect(billing.purchase(yearly)).rejects.toMatchObject({ code: 'UNAVAILABLE' });
  });

  test.each([
    ['BILLING_UNAVAILABLE', 'refused'],
    ['ITEM_UNAVAILABLE', 'refused'],
    ['DEVELOPER_ERROR', 'refused'],
    ['FEATURE_NOT_SUPPORTED', 'refused'],
    ['ITEM_ALREADY_OWNED', 'completed'],
  ] as const)('maps %s to %s', async (codeName, status) => {
    const { billing, store } = setUpBilling([createPurchase(lifetime)]);
    store.launchPurchaseFlow.mockResolvedValue({
      responseCode: RESPONSE_CODES[codeName],
      purchases: [],
    });
    expect(await billing.purchase(lifetime)).toMatchObject({ status });
  });

  test.each(['SERVICE_DISCONNECTED', 'SERVICE_UNAVAILABLE', 'ERROR', 'NETWORK_ERROR'] as const)(
    'rejects with UNAVAILABLE on %s',
    async (codeName) => {
      const { billing, store } = setUpBilling();
      store.launchPurchaseFlow.mockResolvedValue({
        responseCode: RESPONSE_CODES[codeName],
        purchases: [],
      });
      await expect(billing.purchase(yearly)).rejects.toMatchObject({ code: 'UNAVAILABLE' });
    },
  );
});

describe('subscribe', () => {
  test('does not load the native module', () => {
    const loadStore = jest.fn(() => setUpBilling().store);
    createBilling(loadStore).subscribe(() => undefined);
    expect(loadStore).not.toHaveBeenCalled();
  });

  test('notifies the current listeners of an update that follows a request', async () => {
    const { billing, store } = setUpBilling();
    const [listener, removedListener] = [jest.fn(), jest.fn()];
    billing.subscribe(listener);
    billing.subscribe(removedListener)();

    await billing.getProducts();
    await billing.restore();
    store.onPurchasesUpdated.mock.calls.forEach(([emitUpdate]) => emitUpdate());

    expect(listener).toHaveBeenCalledTimes(1);
    expect(removedListener).not.toHaveBeenCalled();
  });
});
