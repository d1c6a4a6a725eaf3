import { i18n } from '../../i18n/i18n';
import { clockUpdated } from '../../store/events';
import type { AppThunk, AsyncThunk } from '../../store/types';
import { runDetached } from '../../utils/logError';
import { selectIsGranted } from '../permissions/permissionsSlice';
import { showToastOnFailure } from '../toast/toastThunks';

export const refreshClock =
  (): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(clockUpdated({ nowMs: clock.getNowMs(), timeFormat: clock.getTimeFormat() }));
  };

/** Does nothing without the accessibility permission. */
export const lockScreen =
  (): AppThunk =>
  (_dispatch, getState, { screenLock }) => {
    if (selectIsGranted(getState(), 'accessibility')) {
      runDetached('Locking the screen', screenLock.lockScreen());
    }
  };

export const openWallpaperSettings =
  (): AsyncThunk<boolean> =>
  (dispatch, _getState, { permissions }) =>
    dispatch(
      showToastOnFailure(permissions.openWallpaperSettings(), i18n.t('settings.wallpaperFailed')),
    );
