import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { databaseLoaded, itemsDeleted, libraryRestored } from '../../store/events';
import { upsertById } from '../../utils/collections';
import type { Folder } from './folder';

const initialState: Folder[] = [];

export const foldersSlice = createSlice({
  name: 'folders',
  initialState,
  reducers: {
    folderSaved: (state, { payload }: PayloadAction<Folder>) => upsertById(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemsDeleted, (state, { payload }) =>
        state.filter(({ id }) => !payload.includes(id)),
      )
      .addMatcher(
        isAnyOf(databaseLoaded, libraryRestored),
        (_state, { payload }) => payload.folders,
      ),
});

export const { folderSaved } = foldersSlice.actions;
