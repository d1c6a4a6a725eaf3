import type { NotificationEvent, PostedNotification } from '../../services/NotificationListener';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { EffectScope } from '../../store/createEffectScope';
import type { RootState } from '../../store/types';
import { runDetached } from '../../utils/logError';
import { startTimer } from '../../utils/startTimer';
import { selectHasNotificationAccess } from '../permissions/permissionsSlice';
import { refreshPermissions } from '../permissions/permissionsThunks';
import { selectIsForeground } from '../system/systemSlice';
import { listenerDisconnected, notificationsChanged, snapshotReceived } from './notificationsSlice';

/** The events of one interval become one action, however many there are. */
const BATCH_INTERVAL_MS = 100;

/** In the background nothing is followed. A new snapshot catches up on resume. */
export const selectShouldFollowListener = (state: RootState) =>
  selectIsForeground(state) && selectHasNotificationAccess(state);

function followNotifications({ dispatch, services }: EffectScope): Unsubscribe {
  const { notificationListener } = services;
  const pendingChanges = new Map<string, PostedNotification | null>();
  let cancelFlush: Unsubscribe | null = null;
  let isSnapshotStale = true;
  let isStopped = false;

  const readSnapshot = async () => {
    const snapshot = await notificationListener.getSnapshot();
    if (isStopped) return;
    dispatch(snapshot ? snapshotReceived(snapshot) : listenerDisconnected());
    if (!snapshot) await notificationListener.requestRebind();
  };

  const flush = async () => {
    if (isSnapshotStale) {
      isSnapshotStale = false;
      // The snapshot includes these. Events that arrive while it is being read are applied after it.
      pendingChanges.clear();
      await readSnapshot();
    }
    if (isStopped || pendingChanges.size === 0) return;
    dispatch(notificationsChanged([...pendingChanges]));
    pendingChanges.clear();
  };

  const runFlush = () => {
    const flushing = flush().finally(() => {
      cancelFlush = null;
      if (isSnapshotStale || pendingChanges.size > 0) scheduleFlush();
    });
    runDetached('Reading notifications', flushing);
  };

  const scheduleFlush = () => {
    if (!isStopped) cancelFlush ??= startTimer(BATCH_INTERVAL_MS, runFlush);
  };

  const handleEvent = (event: NotificationEvent) => {
    if (event.type === 'posted') pendingChanges.set(event.notification.key, event.notification);
    else if (event.type === 'removed') pendingChanges.set(event.key, null);
    else isSnapshotStale = true;
    scheduleFlush();
  };

  const unsubscribe = notificationListener.subscribe(handleEvent);
  // Holds back the next flush until the first snapshot is in.
  cancelFlush = () => undefined;
  runFlush();

  return () => {
    isStopped = true;
    cancelFlush?.();
    unsubscribe();
  };
}

export function startNotifications(scope: EffectScope): void {
  const { dispatch, services, observe } = scope;

  observe(selectShouldFollowListener, (shouldFollow) =>
    shouldFollow ? followNotifications(scope) : undefined,
  );
  observe(selectHasNotificationAccess, (hasAccess) => {
    if (!hasAccess) dispatch(listenerDisconnected());
  });
  // The service is bound or unbound when access changes, also with the launcher on screen.
  observe(selectIsForeground, (isForeground) => {
    if (!isForeground) return undefined;
    return services.notificationListener.subscribe(({ type }) => {
      if (type === 'invalidated') void dispatch(refreshPermissions());
    });
  });
}
