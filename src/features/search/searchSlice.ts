import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { DigitKey } from '../../services/LauncherWindow';
import { foregroundChanged, homePressed, itemLaunched } from '../../store/events';
import { routeOpened } from '../navigation/navigationSlice';

export const MAX_INPUT_LENGTH = 24;

interface SearchState {
  digits: string;
  /** True from a digit key until any other interaction. */
  isQuickOpenArmed: boolean;
}

const initialState: SearchState = { digits: '', isQuickOpenArmed: false };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    digitTyped(state, { payload }: PayloadAction<DigitKey>) {
      state.digits = (state.digits + payload).slice(0, MAX_INPUT_LENGTH);
      state.isQuickOpenArmed = true;
    },
    digitDeleted(state) {
      state.digits = state.digits.slice(0, -1);
      state.isQuickOpenArmed = false;
    },
    inputCleared: () => initialState,
    quickOpenDisarmed(state) {
      state.isQuickOpenArmed = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isAnyOf(homePressed, itemLaunched), () => initialState)
      .addMatcher(isAnyOf(foregroundChanged, routeOpened), (state) => {
        state.isQuickOpenArmed = false;
      }),
});

export const { digitTyped, digitDeleted, inputCleared, quickOpenDisarmed } = searchSlice.actions;
