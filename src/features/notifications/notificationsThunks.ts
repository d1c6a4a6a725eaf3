import { i18n } from '../../i18n/i18n';
import type { PostedNotification } from '../../services/NotificationListener';
import type { AsyncThunk } from '../../store/types';
import { showToastOnFailure } from '../toast/toastThunks';
import { selectVisibleNotifications } from './notificationsSelectors';
import { notificationsChanged } from './notificationsSlice';

export const openNotification =
  (key: string): AsyncThunk =>
  async (dispatch, _getState, { notificationListener }) => {
    const opening = notificationListener.openNotification(key);
    await dispatch(showToastOnFailure(opening, i18n.t('notifications.openFailed')));
  };

export const dismissNotifications =
  (notifications: readonly PostedNotification[]): AsyncThunk =>
  async (dispatch, _getState, { notificationListener }) => {
    const keys = notifications.filter(({ isClearable }) => isClearable).map(({ key }) => key);
    const dismissal = notificationListener.dismissNotifications(keys);
    if (await dispatch(showToastOnFailure(dismissal, i18n.t('notifications.dismissFailed')))) {
      dispatch(notificationsChanged(keys.map((key) => [key, null])));
    }
  };

/** A hidden app's notifications stay. */
export const dismissVisibleNotifications = (): AsyncThunk => (dispatch, getState) =>
  dispatch(dismissNotifications(selectVisibleNotifications(getState())));

export const reconnectListener =
  (): AsyncThunk =>
  async (dispatch, _getState, { notificationListener }) => {
    const request = notificationListener.requestRebind();
    await dispatch(showToastOnFailure(request, i18n.t('notifications.reconnectFailed')));
  };
