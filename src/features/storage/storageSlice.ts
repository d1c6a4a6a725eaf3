import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../../store/types';

export type StorageIssue =
  | 'databaseDamaged'
  | 'databaseUnavailable'
  | 'settingsDamaged'
  | 'settingsUnreadable'
  | 'writeFailed';

interface StorageState {
  isLoaded: boolean;
  issues: StorageIssue[];
}

const initialState: StorageState = { isLoaded: false, issues: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storedDataLoaded(state) {
      state.isLoaded = true;
    },
    storageIssueDetected(state, { payload }: PayloadAction<StorageIssue>) {
      if (!state.issues.includes(payload)) state.issues.push(payload);
    },
    storageIssuesAcknowledged(state) {
      state.issues = [];
    },
  },
});

export const { storedDataLoaded, storageIssueDetected, storageIssuesAcknowledged } =
  storageSlice.actions;

export const selectIsStoredDataLoaded = (state: RootState) => state.storage.isLoaded;
export const selectStorageIssues = (state: RootState) => state.storage.issues;
