import type { NotificationListener } from '../services/NotificationListener';
import { NativeNotificationListener } from '../specs/NativeNotificationListener';
import { callNative } from './callNative';
import { toUnsubscribe } from './toUnsubscribe';

export const notificationListener: NotificationListener = {
  getSnapshot: () => callNative(() => NativeNotificationListener.getSnapshot()),
  requestRebind: () => callNative(() => NativeNotificationListener.requestRebind()),
  openNotification: (key) => callNative(() => NativeNotificationListener.openNotification(key)),
  dismissNotifications: (keys) =>
    callNative(() => NativeNotificationListener.dismissNotifications(keys)),
  subscribe: (listener) =>
    toUnsubscribe(
      NativeNotificationListener.onPosted((notification) =>
        listener({ type: 'posted', notification }),
      ),
      NativeNotificationListener.onRemoved((key) => listener({ type: 'removed', key })),
      NativeNotificationListener.onInvalidated(() => listener({ type: 'invalidated' })),
    ),
};
