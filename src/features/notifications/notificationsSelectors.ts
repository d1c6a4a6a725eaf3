import type { PostedNotification } from '../../services/NotificationListener';
import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { groupBy } from '../../utils/collections';
import { getPackageKey } from '../apps/appEntry';
import { selectVisibleAppsByPackage } from '../apps/appsSelectors';
import { selectHasNotificationAccess } from '../permissions/permissionsSlice';
import { selectSettings } from '../settings/settingsSelectors';
import { selectIsForeground } from '../system/systemSlice';
import { selectIsPackageHidden } from '../vault/vaultSlice';
import { filterListableNotifications } from './notificationRules';

const GLANCE_LIMIT = 5;

export const selectIsListenerConnected = (state: RootState) => state.notifications.isConnected;
export const selectMutedPackages = (state: RootState) => selectSettings(state).mutedPackages;

/** There is no subscription in the background. A new snapshot is read on resume. */
export const selectShouldSubscribeToListener = (state: RootState) =>
  selectIsForeground(state) && selectHasNotificationAccess(state);

/** Every notification, hidden or not. A screen uses `selectVisibleNotifications`. */
export const selectActiveNotifications = (state: RootState) => state.notifications.notifications;

export const selectVisibleNotifications = createAppSelector(
  [selectActiveNotifications, selectIsPackageHidden],
  (notifications, isPackageHidden) =>
    filterListableNotifications(notifications).filter(
      (notification) => !isPackageHidden(notification),
    ),
);

/** One group for each app, the app with the newest notification first. */
export const selectNotificationGroups = createAppSelector(
  [selectVisibleNotifications],
  (notifications) => [...groupBy(notifications, getPackageKey).values()],
);

/** What the chip counts. */
export const selectUnmutedNotifications = createAppSelector(
  [selectVisibleNotifications, selectMutedPackages],
  (notifications, mutedPackages) =>
    notifications.filter(({ packageName }) => !mutedPackages.includes(packageName)),
);

export const selectEssentialNotifications = createAppSelector(
  [selectUnmutedNotifications],
  (notifications) => notifications.filter(({ isSilent }) => !isSilent),
);

export const selectGlanceNotifications = createAppSelector(
  [selectEssentialNotifications],
  (notifications) => notifications.slice(0, GLANCE_LIMIT),
);

/** Undefined for an app that has no launcher activity. */
export const selectPostingApp = (state: RootState, notification: PostedNotification) =>
  selectVisibleAppsByPackage(state).get(getPackageKey(notification));

export const selectPostingAppName = (state: RootState, notification: PostedNotification) =>
  selectPostingApp(state, notification)?.alias ?? notification.appLabel;
