import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Product } from '../../services/Billing';
import type { RootState } from '../../store/types';
import { storeEntitlementReceived } from './entitlementSlice';

export type PaywallProducts = Product[] | 'loading' | 'unreachable';
export type PaywallOperation = 'purchase' | 'restore';
export type PaywallNotice =
  'cancelled' | 'refused' | 'unreachable' | 'nothingToRestore' | 'stillPending' | 'restored';

interface PaywallState {
  products: PaywallProducts;
  operation: PaywallOperation | null;
  notice: PaywallNotice | null;
  /** The only entitlement check whose answer still counts. A purchase or restore supersedes it. */
  latestCheck: { startedAt: number } | null;
}

const initialState: PaywallState = {
  products: 'loading',
  operation: null,
  notice: null,
  latestCheck: null,
};

export const paywallSlice = createSlice({
  name: 'paywall',
  initialState,
  reducers: {
    productsRequested(state) {
      state.products = 'loading';
      state.notice = null;
    },
    productsSettled(state, { payload }: PayloadAction<Product[] | 'unreachable'>) {
      state.products = payload;
    },
    checkStarted(state, { payload: startedAt }: PayloadAction<number>) {
      state.latestCheck = { startedAt };
    },
    operationStarted(state, { payload }: PayloadAction<PaywallOperation>) {
      state.operation = payload;
      state.latestCheck = null;
      state.notice = null;
    },
    operationEnded(state, { payload }: PayloadAction<PaywallNotice | null>) {
      state.operation = null;
      state.notice = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storeEntitlementReceived, (state) => {
      // These describe an earlier answer of the store. The others describe what the user did.
      if (state.notice === 'unreachable' || state.notice === 'stillPending') state.notice = null;
    }),
});

export const {
  productsRequested,
  productsSettled,
  checkStarted,
  operationStarted,
  operationEnded,
} = paywallSlice.actions;

export const selectPaywall = (state: RootState) => state.paywall;
