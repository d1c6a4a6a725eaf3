import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Services } from '../../services/Services';
import type { AppearanceSnapshot } from '../../services/SystemAppearance';
import type { TimeFormat } from '../../services/SystemClock';
import { createAppSelector } from '../../store/createAppSelector';
import { clockUpdated, foregroundChanged } from '../../store/events';
import type { RootState } from '../../store/types';
import { getLocalDate } from '../../utils/dateTime';

interface SystemState {
  /** Updated once a minute, on resume and when the clock is changed. */
  nowMs: number;
  timeFormat: TimeFormat;
  appearance: AppearanceSnapshot;
  isForeground: boolean;
  keyboardHeight: number;
}

export function readSystemState({ clock, appearance, launcherWindow }: Services): SystemState {
  return {
    nowMs: clock.getNowMs(),
    timeFormat: clock.getTimeFormat(),
    appearance: appearance.getSnapshot(),
    isForeground: launcherWindow.isForeground(),
    keyboardHeight: 0,
  };
}

// Redux requires an initial state. The store replaces it with `readSystemState`.
const initialState: SystemState = {
  nowMs: 0,
  timeFormat: { is24Hour: true, locale: 'en', timeZone: 'UTC' },
  appearance: { colorScheme: 'dark', fontScale: 1, paletteColor: null },
  isForeground: false,
  keyboardHeight: 0,
};

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    appearanceChanged(state, { payload }: PayloadAction<AppearanceSnapshot>) {
      if (!shallowEqual(state.appearance, payload)) state.appearance = payload;
    },
    keyboardHeightChanged(state, { payload }: PayloadAction<number>) {
      state.keyboardHeight = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clockUpdated, (state, { payload }) => {
        state.nowMs = payload.nowMs;
        if (!shallowEqual(state.timeFormat, payload.timeFormat)) {
          state.timeFormat = payload.timeFormat;
        }
      })
      .addCase(foregroundChanged, (state, { payload }) => {
        state.isForeground = payload;
      }),
});

export const { appearanceChanged, keyboardHeightChanged } = systemSlice.actions;

export const selectNowMs = (state: RootState) => state.system.nowMs;
export const selectTimeFormat = (state: RootState) => state.system.timeFormat;
export const selectAppearance = (state: RootState) => state.system.appearance;
export const selectIsForeground = (state: RootState) => state.system.isForeground;
export const selectKeyboardHeight = (state: RootState) => state.system.keyboardHeight;

export const selectToday = createAppSelector([selectNowMs, selectTimeFormat], (nowMs, format) =>
  getLocalDate(nowMs, format.timeZone),
);
