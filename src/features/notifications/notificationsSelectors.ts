import type { PostedNotification } from '../../services/NotificationListener';
import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { groupBy } from '../../utils/collections';
import { getPackageKey } from '../apps/appEntry';
import { selectSettings } from '../settings/settingsSelectors';
import { selectIsPackageHidden } from '../vault/vaultSlice';

const GLANCE_LIMIT = 5;

export const selectIsListenerConnected = (state: RootState) => state.notifications.isConnected;
export const selectMutedPackages = (state: RootState) => selectSettings(state).mutedPackages;

/** Newest first, without ongoing and media notifications, or summaries that have children. */
function filterListable(notifications: readonly PostedNotification[]): PostedNotification[] {
  const groupsWithChildren = new Set(
    notifications.filter(({ isGroupSummary }) => !isGroupSummary).map(({ groupKey }) => groupKey),
  );
  return notifications
    .filter(({ isOngoing, isMedia }) => !isOngoing && !isMedia)
    .filter(({ isGroupSummary, groupKey }) => !isGroupSummary || !groupsWithChildren.has(groupKey))
    .sort((first, second) => second.postedAt - first.postedAt);
}

export const selectVisibleNotifications = createAppSelector(
  [(state) => state.notifications.notifications, selectIsPackageHidden],
  (notifications, isPackageHidden) =>
    filterListable(notifications).filter((notification) => !isPackageHidden(notification)),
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
