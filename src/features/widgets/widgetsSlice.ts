import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WidgetProvider } from '../../services/WidgetHost';
import { databaseLoaded } from '../../store/events';
import type { WidgetStack } from './widgetLayout';

interface WidgetsState {
  stacks: WidgetStack[];
  /** Whether each system widget id still has its provider. An id is absent until it is checked. */
  isBoundByWidgetId: Record<number, boolean>;
  isAdding: boolean;
  /** For the launcher's own picker, which replaces the system's where that one does not work. */
  providers: WidgetProvider[];
}

const initialState: WidgetsState = {
  stacks: [],
  isBoundByWidgetId: {},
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
    bindingChecked(state, { payload }: PayloadAction<{ widgetId: number; isBound: boolean }>) {
      state.isBoundByWidgetId[payload.widgetId] = payload.isBound;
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
