import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { foregroundChanged } from '../../store/events';
import type { RootState } from '../../store/types';
import type { Todo } from '../todos/todo';

export interface Toast {
  message: string;
  /** When set, the toast offers to undo this to-do's deletion. */
  deletedTodo?: Todo;
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<Toast>) {
      state.current = payload;
    },
    toastDismissed: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(foregroundChanged, (state, { payload: isForeground }) =>
      isForeground ? state : initialState,
    ),
});

export const { toastShown, toastDismissed } = toastSlice.actions;

export const selectToast = (state: RootState) => state.toast.current;
