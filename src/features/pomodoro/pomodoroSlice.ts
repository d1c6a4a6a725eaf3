import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clockUpdated, settingsRestored } from '../../store/events';
import type { RootState } from '../../store/types';
import { advanceSession, applyControl, applySettings, type TimerControl } from './pomodoroMachine';
import {
  DEFAULT_POMODORO_SETTINGS,
  type PomodoroSettings,
  type PomodoroState,
} from './pomodoroSchemas';

const initialState: PomodoroState = {
  settings: DEFAULT_POMODORO_SETTINGS,
  session: { phase: 'idle' },
};

export const pomodoroSlice = createSlice({
  name: 'pomodoro',
  initialState,
  reducers: {
    timerControlled(state, { payload }: PayloadAction<{ control: TimerControl; nowMs: number }>) {
      state.session = applyControl(state.session, state.settings, payload.control, payload.nowMs);
    },
    timerSettingsChanged(
      state,
      { payload }: PayloadAction<{ settings: PomodoroSettings; nowMs: number }>,
    ) {
      // Phases that have already ended did so under the old settings.
      const session = advanceSession(state.session, state.settings, payload.nowMs);
      state.session = applySettings(session, payload.settings);
      state.settings = payload.settings;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clockUpdated, (state, { payload }) => {
        state.session = advanceSession(state.session, state.settings, payload.nowMs);
      })
      .addCase(settingsRestored, (state, { payload }) => {
        state.session = applySettings(state.session, payload.pomodoroSettings);
        state.settings = payload.pomodoroSettings;
      }),
});

export const { timerControlled, timerSettingsChanged } = pomodoroSlice.actions;

export const selectSession = (state: RootState) => state.pomodoro.session;
export const selectPomodoroSettings = (state: RootState) => state.pomodoro.settings;
export const selectIsFocusRunning = (state: RootState) => selectSession(state).phase === 'focus';
