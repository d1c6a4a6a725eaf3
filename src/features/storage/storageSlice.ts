import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../../store/types';

export type StorageIssue =
  | 'databaseDamaged'
  | 'databaseUnavailable'
  | 'settingsDamaged'
  | 'settingsLost'
  | 'settingsUnreadable'
  | 'writeFailed';

interface StorageState {
  isLoaded: boolean;
  /** The key-value storage had no persisted state at start, as on the first run. */
  wereSettingsMissing: boolean;
  /** Stays true until a retry succeeds, even after the user has acknowledged the issue. */
  hasFailedWrite: boolean;
  issues: StorageIssue[];
}

const initialState: StorageState = {
  isLoaded: false,
  wereSettingsMissing: false,
  hasFailedWrite: false,
  issues: [],
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storedDataLoaded(state) {
      state.isLoaded = true;
    },
    storageIssueDetected(state, { payload }: PayloadAction<StorageIssue>) {
      if (!state.issues.includes(payload)) state.issues.push(payload);
      if (payload === 'writeFailed') state.hasFailedWrite = true;
    },
    missingSettingsDetected(state) {
      state.wereSettingsMissing = true;
    },
    failedWritesRetried(state) {
      state.hasFailedWrite = false;
      state.issues = state.issues.filter((issue) => issue !== 'writeFailed');
    },
    storageIssuesAcknowledged(state) {
      state.issues = [];
    },
  },
});

export const {
  storedDataLoaded,
  storageIssueDetected,
  missingSettingsDetected,
  failedWritesRetried,
  storageIssuesAcknowledged,
} = storageSlice.actions;

export const selectIsStoredDataLoaded = (state: RootState) => state.storage.isLoaded;
export const selectStorageIssues = (state: RootState) => state.storage.issues;
