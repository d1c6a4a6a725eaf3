import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionGrants, PermissionName } from '../../services/Permissions';
import type { RootState } from '../../store/types';

const initialState: Partial<PermissionGrants> = {};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    grantsChecked(state, { payload }: PayloadAction<PermissionGrants>) {
      Object.assign(state, payload);
    },
  },
});

export const { grantsChecked } = permissionsSlice.actions;

export const selectIsGranted = (state: RootState, name: PermissionName) =>
  state.permissions[name] === true;

export const selectHasNotificationAccess = (state: RootState) =>
  selectIsGranted(state, 'notificationAccess');
