import type { PostedNotification } from '../../services/NotificationListener';

function getGroupKeysWithChildren(notifications: readonly PostedNotification[]): Set<string> {
  return new Set(
    notifications.filter(({ isGroupSummary }) => !isGroupSummary).map(({ groupKey }) => groupKey),
  );
}

/** Newest first, without ongoing and media notifications, or summaries that have children. */
export function filterListableNotifications(
  notifications: readonly PostedNotification[],
): PostedNotification[] {
  const parentGroupKeys = getGroupKeysWithChildren(notifications);
  return notifications
    .filter(({ isOngoing, isMedia }) => !isOngoing && !isMedia)
    .filter(({ isGroupSummary, groupKey }) => !isGroupSummary || !parentGroupKeys.has(groupKey))
    .sort((first, second) => second.postedAt - first.postedAt);
}

/**
 * The keys of the clearable `targets`, and of each summary in `active` that they would leave with
 * no children. Such a summary would otherwise be listed in place of the dismissed rows.
 */
export function getDismissalKeys(
  active: readonly PostedNotification[],
  targets: readonly PostedNotification[],
): string[] {
  const clearableTargets = targets.filter(({ isClearable }) => isClearable);
  const targetKeys = new Set(clearableTargets.map(({ key }) => key));
  const remaining = active.filter(({ key }) => !targetKeys.has(key));
  const targetGroupKeys = getGroupKeysWithChildren(clearableTargets);
  const remainingGroupKeys = getGroupKeysWithChildren(remaining);
  const childlessSummaries = remaining.filter(
    ({ isClearable, groupKey }) =>
      isClearable && targetGroupKeys.has(groupKey) && !remainingGroupKeys.has(groupKey),
  );
  return [...targetKeys, ...childlessSummaries.map(({ key }) => key)];
}
