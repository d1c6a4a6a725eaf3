import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createAppSelector } from '../../store/createAppSelector';
import { libraryRestored } from '../../store/events';
import type { RootState } from '../../store/types';
import { createHiddenPredicate } from './hiddenKeys';
import { NO_FAILURES, type FailureRecord } from './lockout';

/** What screens may know of the vault's configuration. The hash and salt never enter the store. */
export type PasskeyState =
  | { status: 'loading' | 'unset' | 'unreadable' }
  | ({ status: 'set'; biometricsAllowed: boolean } & FailureRecord);

interface VaultState {
  /** Null before loading, and when neither stored copy could be read. No app is listed then. */
  hiddenKeys: string[] | null;
  passkey: PasskeyState;
  isBiometryAvailable: boolean;
}

const initialState: VaultState = {
  hiddenKeys: null,
  passkey: { status: 'loading' },
  isBiometryAvailable: false,
};

export const vaultSlice = createSlice({
  name: 'vault',
  initialState,
  reducers: {
    hiddenKeysChanged(state, { payload }: PayloadAction<string[]>) {
      state.hiddenKeys = payload;
    },
    passkeyStateChanged(state, { payload }: PayloadAction<PasskeyState>) {
      state.passkey = payload;
    },
    biometryChecked(state, { payload }: PayloadAction<boolean>) {
      state.isBiometryAvailable = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(libraryRestored, (state, { payload }) => {
      state.hiddenKeys = payload.hiddenKeys;
    }),
});

export const { hiddenKeysChanged, passkeyStateChanged, biometryChecked } = vaultSlice.actions;

export const selectHiddenKeys = (state: RootState) => state.vault.hiddenKeys;
export const selectIsHiddenSetLost = (state: RootState) => selectHiddenKeys(state) === null;
export const selectHasHiddenPackages = (state: RootState) => selectHiddenKeys(state)?.length !== 0;
export const selectPasskeyState = (state: RootState) => state.vault.passkey;
export const selectIsBiometryAvailable = (state: RootState) => state.vault.isBiometryAvailable;

export function selectBiometricsAllowed(state: RootState): boolean {
  const passkey = selectPasskeyState(state);
  return passkey.status === 'set' && passkey.biometricsAllowed;
}

export function selectFailureRecord(state: RootState): FailureRecord {
  const passkey = selectPasskeyState(state);
  return passkey.status === 'set' ? passkey : NO_FAILURES;
}

/** The one test of vault membership. */
export const selectIsPackageHidden = createAppSelector([selectHiddenKeys], createHiddenPredicate);
