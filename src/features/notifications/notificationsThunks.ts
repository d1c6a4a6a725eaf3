import { i18n } from '../../i18n/i18n';
import type { PostedNotification } from '../../services/NotificationListener';
import type { AsyncThunk } from '../../store/types';
import { logError, runDetached } from '../../utils/logError';
import { routeOpened } from '../navigation/navigationSlice';
import { showToastOnFailure } from '../toast/toastThunks';
import { getDismissalKeys } from './notificationRules';
import {
  selectActiveNotifications,
  selectPostingApp,
  selectShouldSubscribeToListener,
  selectVisibleNotifications,
} from './notificationsSelectors';
import {
  listenerDisconnected,
  listenerEventsReceived,
  snapshotReceived,
} from './notificationsSlice';

/** Reads a snapshot. Without one, it asks the system to bind the listener. Never rejects. */
export const refreshNotifications =
  (): AsyncThunk =>
  async (dispatch, getState, { notificationListener }) => {
    const snapshot = await notificationListener.getSnapshot().catch((error: unknown) => {
      logError('Reading notifications', error);
      return null;
    });
    if (!selectShouldSubscribeToListener(getState())) return;
    if (snapshot) {
      dispatch(snapshotReceived(snapshot));
    } else {
      dispatch(listenerDisconnected());
      runDetached('Rebinding the notification listener', notificationListener.requestRebind());
    }
  };

/** Opens the notification with no launch delay. */
export const sendNotificationIntent =
  (key: string): AsyncThunk =>
  async (dispatch, _getState, { notificationListener }) => {
    const opening = notificationListener.openNotification(key);
    await dispatch(showToastOnFailure(opening, i18n.t('notifications.openFailed')));
  };

/** The launch delay of the posting app applies. */
export const openNotification =
  (notification: PostedNotification): AsyncThunk =>
  async (dispatch, getState) => {
    const notificationKey = notification.key;
    const app = selectPostingApp(getState(), notification);
    if (app && app.launchDelaySec > 0) {
      dispatch(routeOpened({ name: 'launchCountdown', appId: app.id, notificationKey }));
    } else {
      await dispatch(sendNotificationIntent(notificationKey));
    }
  };

export const dismissNotifications =
  (notifications: readonly PostedNotification[]): AsyncThunk =>
  async (dispatch, getState, { notificationListener }) => {
    const keys = getDismissalKeys(selectActiveNotifications(getState()), notifications);
    const dismissal = notificationListener.dismissNotifications(keys);
    if (await dispatch(showToastOnFailure(dismissal, i18n.t('notifications.dismissFailed')))) {
      // The system's own events follow, but only with the next batch.
      dispatch(listenerEventsReceived(keys.map((key) => ({ type: 'removed', key }))));
    }
  };

/** A hidden app's notifications stay. */
export const dismissVisibleNotifications = (): AsyncThunk => (dispatch, getState) =>
  dispatch(dismissNotifications(selectVisibleNotifications(getState())));
