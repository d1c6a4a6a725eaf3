import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WidgetProvider } from '../../services/WidgetHost';
import { databaseLoaded } from '../../store/events';
import type { WidgetStack } from './widgetLayout';

/** `missing`: the provider is gone. `failed`: the system did not answer. */
export type BindingStatus = 'live' | 'missing' | 'failed';

interface WidgetsState {
  stacks: WidgetStack[];
  /** By system widget id. An id is absent until it is checked. */
  bindingStatuses: Record<number, BindingStatus>;
  isAdding: boolean;
  /** For the launcher's own picker, which replaces the system's where that one does not work. */
  providers: WidgetProvider[];
}

const initialState: WidgetsState = {
  stacks: [],
  bindingStatuses: {},
  isAdding: false,
  providers: [],
};

export const widgetsSlice = createSlice({
  name: 'widgets',
  initialState,
  reducers: {
    stacksChanged(state, { payload }: PayloadAction<WidgetStack[]>) {
      state.stacks = payload;
    },
    bindingChecked(state, { payload }: PayloadAction<{ widgetId: number; status: BindingStatus }>) {
      state.bindingStatuses[payload.widgetId] = payload.status;
    },
    additionStarted(state) {
      state.isAdding = true;
    },
    additionEnded(state) {
      state.isAdding = false;
    },
    providersListed(state, { payload }: PayloadAction<WidgetProvider[]>) {
      state.providers = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(databaseLoaded, (state, { payload }) => {
      state.stacks = payload.widgetStacks;
    }),
});

export const { stacksChanged, bindingChecked, additionStarted, additionEnded, providersListed } =
  widgetsSlice.actions;
