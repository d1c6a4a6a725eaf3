import { clockUpdated } from '../../store/events';
import type { AppThunk } from '../../store/types';
import { runDetached } from '../../utils/logError';
import { selectIsGranted } from '../permissions/permissionsSlice';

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
