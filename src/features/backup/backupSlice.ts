import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../../store/types';
import { routeOpened, routeReplaced } from '../navigation/navigationSlice';
import type { Backup } from './backupSchema';
import type { BackupProblem } from './parseBackup';
import type { RestoreSummary } from './planRestore';

type BackupStage =
  | { name: 'idle' | 'exporting' | 'picking' | 'restoring' }
  | { name: 'invalid'; problem: BackupProblem }
  | { name: 'review'; backup: Backup; summary: RestoreSummary }
  | { name: 'restored'; summary: RestoreSummary };

const initialState: { stage: BackupStage } = { stage: { name: 'idle' } };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    stageEntered(state, { payload }: PayloadAction<BackupStage>) {
      state.stage = payload;
    },
  },
  extraReducers: (builder) =>
    // The passkey authorises one operation, so an abandoned review must not be resumed later.
    builder.addMatcher(isAnyOf(routeOpened, routeReplaced), (state, { payload }) =>
      payload.name === 'backup' ? initialState : state,
    ),
});

export const { stageEntered } = backupSlice.actions;

export const selectBackupStage = (state: RootState) => state.backup.stage;

export const selectIsBackupBusy = (state: RootState) =>
  ['exporting', 'picking', 'restoring'].includes(selectBackupStage(state).name);
