import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { settingsRestored } from '../../store/events';
import { setMembership } from '../../utils/collections';
import { DEFAULT_SETTINGS, type Settings } from './settingsSchema';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
    mediaAppToggled(
      state,
      { payload }: PayloadAction<{ packageName: string; isAllowed: boolean }>,
    ) {
      const { packageName, isAllowed } = payload;
      state.mediaAllowList = setMembership(state.mediaAllowList, packageName, isAllowed);
      state.knownMediaPackages = setMembership(state.knownMediaPackages, packageName, true);
    },
    mediaOfferEnded(state, { payload: packageName }: PayloadAction<string>) {
      state.knownMediaPackages = setMembership(state.knownMediaPackages, packageName, true);
    },
    muteToggled(state, { payload }: PayloadAction<{ packageName: string; isMuted: boolean }>) {
      state.mutedPackages = setMembership(
        state.mutedPackages,
        payload.packageName,
        payload.isMuted,
      );
    },
  },
  extraReducers: (builder) =>
    builder.addCase(settingsRestored, (state, { payload }) => {
      Object.assign(state, payload.settings);
      state.appliedRestoreId = payload.restoreId;
    }),
});

export const { settingsChanged, mediaAppToggled, mediaOfferEnded, muteToggled } =
  settingsSlice.actions;
