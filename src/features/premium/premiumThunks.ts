import { APPLICATION_ID } from '../../constants/app';
import { i18n } from '../../i18n/i18n';
import { PRODUCT_IDS, type Plan, type StoreEntitlement } from '../../services/Billing';
import { getErrorCode } from '../../services/ServiceError';
import type { AppThunk, AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { showToastOnFailure } from '../toast/toastThunks';
import { purchaseAbandoned, purchaseStarted, storeEntitlementReceived } from './entitlementSlice';
import {
  checkStarted,
  operationEnded,
  operationStarted,
  productsRequested,
  productsSettled,
  selectPaywall,
  type PaywallNotice,
  type PaywallOperation,
} from './paywallSlice';

const SUBSCRIPTION_URL = `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_IDS.yearly}&package=${APPLICATION_ID}`;

const recordStoreEntitlement =
  (storeEntitlement: StoreEntitlement): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(storeEntitlementReceived({ storeEntitlement, nowMs: clock.getNowMs() }));
  };

/** If the store is unreachable, the last entitlement stays. */
export const checkEntitlement =
  (): AsyncThunk =>
  async (dispatch, getState, { billing, clock }) => {
    // A purchase or restore reports its own result.
    if (selectPaywall(getState()).operation) return;
    dispatch(checkStarted(clock.getNowMs()));
    const check = selectPaywall(getState()).latestCheck;
    try {
      const storeEntitlement = await billing.currentEntitlement();
      if (selectPaywall(getState()).latestCheck === check) {
        dispatch(recordStoreEntitlement(storeEntitlement));
      }
    } catch (error) {
      logError('Checking the entitlement', error);
    }
  };

export const loadPaywall =
  (): AsyncThunk =>
  async (dispatch, _getState, { billing }) => {
    dispatch(productsRequested());
    void dispatch(checkEntitlement());
    try {
      const products = await billing.getProducts();
      dispatch(productsSettled(products.length > 0 ? products : 'unreachable'));
    } catch (error) {
      logError('Loading prices', error);
      dispatch(productsSettled('unreachable'));
    }
  };

/** Runs one store operation at a time, so that a second tap does nothing. */
const runOperation =
  (operation: PaywallOperation, run: () => Promise<PaywallNotice | null>): AsyncThunk =>
  async (dispatch, getState) => {
    if (selectPaywall(getState()).operation) return;
    dispatch(operationStarted(operation));
    try {
      dispatch(operationEnded(await run()));
    } catch (error) {
      logError(`The store ${operation}`, error);
      dispatch(operationEnded(getErrorCode(error) === 'UNAVAILABLE' ? 'unreachable' : 'refused'));
    }
  };

export const purchasePlan =
  (plan: Plan): AsyncThunk =>
  (dispatch, _getState, { billing }) =>
    dispatch(
      runOperation('purchase', async () => {
        dispatch(purchaseStarted());
        const result = await billing.purchase(PRODUCT_IDS[plan]);
        if (result.status !== 'completed') {
          dispatch(purchaseAbandoned());
          return result.status;
        }
        dispatch(recordStoreEntitlement(result.entitlement));
        return null;
      }),
    );

export const restorePurchases =
  (): AsyncThunk =>
  (dispatch, _getState, { billing }) =>
    dispatch(
      runOperation('restore', async () => {
        const storeEntitlement = await billing.restore();
        dispatch(recordStoreEntitlement(storeEntitlement));
        if (storeEntitlement.purchasedProductIds.length > 0) return 'restored';
        return storeEntitlement.pendingProductIds.length > 0 ? 'stillPending' : 'nothingToRestore';
      }),
    );

export const openSubscriptionPage =
  (): AsyncThunk =>
  async (dispatch, _getState, { links }) => {
    const opening = links.openLink(SUBSCRIPTION_URL);
    await dispatch(showToastOnFailure(opening, i18n.t('premium.manageFailed')));
  };
