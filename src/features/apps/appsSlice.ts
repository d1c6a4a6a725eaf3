import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { databaseLoaded, itemsDeleted, libraryRestored } from '../../store/events';
import type { AppEntry } from './appEntry';

interface AppsState {
  entriesById: Record<string, AppEntry>;
  scanStatus: 'pending' | 'completed' | 'failed';
}

const initialState: AppsState = { entriesById: {}, scanStatus: 'pending' };

export const appsSlice = createSlice({
  name: 'apps',
  initialState,
  reducers: {
    appsUpserted(state, { payload }: PayloadAction<AppEntry[]>) {
      for (const app of payload) state.entriesById[app.id] = app;
    },
    scanFinished(state, { payload }: PayloadAction<'completed' | 'failed'>) {
      state.scanStatus = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemsDeleted, (state, { payload: itemIds }) => {
        for (const id of itemIds) delete state.entriesById[id];
        for (const app of Object.values(state.entriesById)) {
          if (app.folderId && itemIds.includes(app.folderId)) app.folderId = null;
        }
      })
      .addMatcher(isAnyOf(databaseLoaded, libraryRestored), (state, { payload }) => {
        state.entriesById = Object.fromEntries(payload.apps.map((app) => [app.id, app]));
      }),
});

export const { appsUpserted, scanFinished } = appsSlice.actions;
