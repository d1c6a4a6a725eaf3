import type { AppThunk, AsyncThunk } from '../../store/types';
import { routeOpened } from '../navigation/navigationSlice';
import { selectIsGranted } from '../permissions/permissionsSlice';
import { requestPermission } from '../permissions/permissionsThunks';
import { selectSettings } from '../settings/settingsSelectors';
import { settingsChanged } from '../settings/settingsSlice';
import type { TimerControl } from './pomodoroMachine';
import type { PomodoroSettings } from './pomodoroSchemas';
import { timerControlled, timerSettingsChanged } from './pomodoroSlice';

const requestTimerPermissionsOnce = (): AsyncThunk => async (dispatch, getState) => {
  if (selectSettings(getState()).hasRequestedTimerPermissions) return;
  dispatch(settingsChanged({ hasRequestedTimerPermissions: true }));

  if (!selectIsGranted(getState(), 'postNotifications')) {
    await dispatch(requestPermission('postNotifications'));
  }
  // Android has no dialog for this one, only a settings page, so the reason is shown first.
  if (!selectIsGranted(getState(), 'exactAlarms')) {
    dispatch(routeOpened({ name: 'permission', permission: 'exactAlarms' }));
  }
};

export const controlTimer =
  (control: TimerControl): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(timerControlled({ control, nowMs: clock.getNowMs() }));
    if (control === 'start') void dispatch(requestTimerPermissionsOnce());
  };

export const changeTimerSettings =
  (settings: PomodoroSettings): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(timerSettingsChanged({ settings, nowMs: clock.getNowMs() }));
  };
