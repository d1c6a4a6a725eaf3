import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Product } from '../../services/Billing';
import type { RootState } from '../../store/types';

export type PaywallOperation = 'purchase' | 'restore';
export type PaywallNotice =
  'cancelled' | 'refused' | 'unreachable' | 'nothingToRestore' | 'restored';

interface PaywallState {
  products: Product[] | 'loading' | 'unreachable';
  operation: PaywallOperation | null;
  notice: PaywallNotice | null;
}

const initialState: PaywallState = { products: 'loading', operation: null, notice: null };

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
    operationStarted(state, { payload }: PayloadAction<PaywallOperation>) {
      state.operation = payload;
      state.notice = null;
    },
    operationEnded(state, { payload }: PayloadAction<PaywallNotice | null>) {
      state.operation = null;
      state.notice = payload;
    },
  },
});

export const { productsRequested, productsSettled, operationStarted, operationEnded } =
  paywallSlice.actions;

export const selectPaywall = (state: RootState) => state.paywall;
