import { i18n } from '../../i18n/i18n';
import type { PermissionName } from '../../services/Permissions';
import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { showToastOnFailure } from '../toast/toastThunks';
import { grantsChecked } from './permissionsSlice';

export const refreshPermissions =
  (): AsyncThunk =>
  async (dispatch, _getState, { permissions }) => {
    try {
      dispatch(grantsChecked(await permissions.getGrants()));
    } catch (error) {
      logError('Checking permissions', error);
    }
  };

export const requestPermission =
  (name: PermissionName): AsyncThunk =>
  async (dispatch, _getState, { permissions }) => {
    const request = permissions.requestPermission(name);
    await dispatch(showToastOnFailure(request, i18n.t('permissions.openFailed')));
    await dispatch(refreshPermissions());
  };

export const openLauncherAppInfo =
  (): AsyncThunk =>
  async (dispatch, _getState, { permissions }) => {
    const request = permissions.openLauncherAppInfo();
    await dispatch(showToastOnFailure(request, i18n.t('permissions.openFailed')));
  };
