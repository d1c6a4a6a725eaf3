import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { databaseLoaded, itemsDeleted, libraryRestored } from '../../store/events';
import { createPins, type Pins, type Usage, type UsageById } from './libraryItem';

interface LibraryState {
  pins: Pins;
  usageById: UsageById;
}

const initialState: LibraryState = { pins: createPins(() => undefined), usageById: {} };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    pinsChanged(state, { payload }: PayloadAction<Pins>) {
      state.pins = payload;
    },
    usageRecorded(state, { payload }: PayloadAction<{ itemId: string; usage: Usage }>) {
      state.usageById[payload.itemId] = payload.usage;
    },
    usageReset(state) {
      state.usageById = {};
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(databaseLoaded, (_state, { payload: { pins, usageById } }) => ({ pins, usageById }))
      .addCase(libraryRestored, (state, { payload }) => {
        state.pins = payload.pins;
      })
      .addCase(itemsDeleted, (state, { payload: itemIds }) => {
        state.pins = state.pins.map((id) => (id && itemIds.includes(id) ? null : id));
        for (const id of itemIds) delete state.usageById[id];
      }),
});

export const { pinsChanged, usageRecorded, usageReset } = librarySlice.actions;
