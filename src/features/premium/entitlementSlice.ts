import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoreEntitlement } from '../../services/Billing';
import type { RootState } from '../../store/types';
import { selectNowMs } from '../system/systemSlice';
import {
  applyStoreEntitlement,
  FREE_ENTITLEMENT,
  getPremiumStatus,
  isPremium,
} from './entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    storeEntitlementReceived: (
      state,
      { payload }: PayloadAction<{ storeEntitlement: StoreEntitlement; nowMs: number }>,
    ) => applyStoreEntitlement(state, payload.storeEntitlement, payload.nowMs),
    purchaseStarted(state) {
      state.unsettledPurchase ??= 'started';
    },
    purchaseAbandoned(state) {
      if (state.unsettledPurchase === 'started') state.unsettledPurchase = null;
    },
  },
});

export const { storeEntitlementReceived, purchaseStarted, purchaseAbandoned } =
  entitlementSlice.actions;

export const selectEntitlement = (state: RootState) => state.entitlement;
export const selectIsPremium = (state: RootState) =>
  isPremium(selectEntitlement(state), selectNowMs(state));
export const selectPremiumStatus = (state: RootState) =>
  getPremiumStatus(selectEntitlement(state), selectNowMs(state));

/** False while a plan is active, unverified or pending, so that nobody pays twice. */
export function selectCanBuyPremium(state: RootState): boolean {
  const status = selectPremiumStatus(state);
  return status === 'free' || status === 'expired';
}
