import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { LinkHandler } from '../../services/Links';
import { databaseLoaded, itemsDeleted, libraryRestored } from '../../store/events';
import { upsertById } from '../../utils/collections';
import type { Shortcut } from './shortcut';

interface ShortcutsState {
  shortcuts: Shortcut[];
  /** The apps that open each chat link. A link is absent until it has been resolved. */
  handlersByLink: Record<string, LinkHandler[]>;
  photoUrisByPhoneNumber: Record<string, string>;
}

const initialState: ShortcutsState = {
  shortcuts: [],
  handlersByLink: {},
  photoUrisByPhoneNumber: {},
};

export const shortcutsSlice = createSlice({
  name: 'shortcuts',
  initialState,
  reducers: {
    shortcutSaved(state, { payload }: PayloadAction<Shortcut>) {
      state.shortcuts = upsertById(state.shortcuts, payload);
    },
    linksResolved(state, { payload }: PayloadAction<ShortcutsState['handlersByLink']>) {
      state.handlersByLink = payload;
    },
    photosResolved(state, { payload }: PayloadAction<ShortcutsState['photoUrisByPhoneNumber']>) {
      // A new object would rebuild the search index.
      if (shallowEqual(state.photoUrisByPhoneNumber, payload)) return;
      state.photoUrisByPhoneNumber = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemsDeleted, (state, { payload }) => {
        state.shortcuts = state.shortcuts.filter(({ id }) => !payload.includes(id));
      })
      .addMatcher(isAnyOf(databaseLoaded, libraryRestored), (state, { payload }) => {
        state.shortcuts = payload.shortcuts;
      }),
});

export const { shortcutSaved, linksResolved, photosResolved } = shortcutsSlice.actions;
