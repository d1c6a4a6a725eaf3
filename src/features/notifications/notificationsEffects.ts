import type { NotificationEvent } from '../../services/NotificationListener';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { EffectScope } from '../../store/createEffectScope';
import { TaskQueue } from '../../utils/TaskQueue';
import { selectHasNotificationAccess } from '../permissions/permissionsSlice';
import { refreshPermissions } from '../permissions/permissionsThunks';
import { selectIsForeground } from '../system/systemSlice';
import { selectShouldSubscribeToListener } from './notificationsSelectors';
import { listenerDisconnected, listenerEventsReceived } from './notificationsSlice';
import { refreshNotifications } from './notificationsThunks';
import { subscribeInBatches } from './subscribeInBatches';

/** The events of one interval become one action, however many there are. */
const BATCH_INTERVAL_MS = 100;

function subscribeToNotifications({ dispatch, getState, services }: EffectScope): Unsubscribe {
  // Events that arrive while a snapshot is being read are applied after it.
  const queue = new TaskQueue();

  const applyBatch = async (events: NotificationEvent[]) => {
    if (!selectShouldSubscribeToListener(getState())) return;
    // A snapshot includes the effect of every earlier event.
    if (events.some(({ type }) => type === 'invalidated')) await dispatch(refreshNotifications());
    else dispatch(listenerEventsReceived(events));
  };

  const unsubscribe = subscribeInBatches<NotificationEvent>(
    services.notificationListener,
    BATCH_INTERVAL_MS,
    (events) => void queue.run(() => applyBatch(events)),
  );
  void queue.run(() => dispatch(refreshNotifications()));
  return unsubscribe;
}

export function startNotifications(scope: EffectScope): void {
  const { dispatch, services, observeState } = scope;

  observeState(selectShouldSubscribeToListener, (shouldSubscribe) =>
    shouldSubscribe ? subscribeToNotifications(scope) : undefined,
  );
  observeState(selectHasNotificationAccess, (hasAccess) => {
    if (!hasAccess) dispatch(listenerDisconnected());
  });
  // The service is bound or unbound when access changes, also with the launcher on screen.
  observeState(selectIsForeground, (isForeground) => {
    if (!isForeground) return undefined;
    return services.notificationListener.subscribe(({ type }) => {
      if (type === 'invalidated') void dispatch(refreshPermissions());
    });
  });
}
