import type {
  NotificationEvent,
  NotificationListener,
  PostedNotification,
} from '../../src/services/NotificationListener';
import { ServiceError } from '../../src/services/ServiceError';
import type { Foreground } from './foreground';
import {
  getMainActivity,
  isSamePackage,
  toPackageRef,
  type PackageManager,
} from './packageManager';
import type { FakePermissions } from './permissions.fake';
import { createEmitter, type PhoneContext } from './PhoneContext';
import type { FakeSystemClock } from './systemClock.fake';

export interface NotificationOptions extends Partial<PostedNotification> {
  title: string;
  /** How long before now the notification was posted. */
  ageMs?: number;
  hasContentIntent?: boolean;
}

interface ActiveNotification {
  notification: PostedNotification;
  hasContentIntent: boolean;
}

interface ListenerState {
  activeByKey: Record<string, ActiveNotification>;
  nextId: number;
  isBound: boolean;
}

const BURST_APP_COUNT = 12;

export function createFakeNotificationListener(
  context: PhoneContext,
  packages: PackageManager,
  permissions: FakePermissions,
  foreground: Foreground,
  clock: FakeSystemClock,
) {
  const events = createEmitter<NotificationEvent>();
  const state = context.createState<ListenerState>('notifications', {
    activeByKey: {},
    nextId: 1,
    isBound: true,
  });

  const isConnected = () => state.isBound && permissions.controls.isGranted('notificationAccess');
  const listNotifications = () =>
    Object.values(state.activeByKey).map(({ notification }) => notification);

  function emitEvent(event: NotificationEvent): void {
    context.notifyChange();
    if (isConnected()) events.emit(event);
  }

  function setBound(isBound: boolean): void {
    context.updateState(state, { isBound });
    events.emit({ type: 'invalidated' });
  }

  /** Returns the key. Posting with an existing `key` updates that notification. */
  function postNotification(appName: string, options: NotificationOptions): string {
    const { ageMs = 0, hasContentIntent = true, ...fields } = options;
    const installed = packages.getPackage(appName);
    const key = fields.key ?? `${installed.profileId}|${installed.packageName}|${state.nextId++}`;
    const notification: PostedNotification = {
      ...toPackageRef(installed),
      key,
      appLabel: installed.label,
      text: '',
      postedAt: clock.controls.getNowMs() - ageMs,
      groupKey: key,
      isGroupSummary: false,
      isOngoing: false,
      isMedia: false,
      isSilent: false,
      isClearable: !fields.isOngoing,
      ...fields,
    };
    state.activeByKey[key] = { notification, hasContentIntent };
    emitEvent({ type: 'posted', notification });
    return key;
  }

  function removeNotification(key: string): void {
    if (!state.activeByKey[key]) return;
    delete state.activeByKey[key];
    emitEvent({ type: 'removed', key });
  }

  function removeMatchingNotifications(
    predicate: (notification: PostedNotification) => boolean,
  ): void {
    listNotifications()
      .filter(predicate)
      .forEach(({ key }) => removeNotification(key));
  }

  function assertConnected(): void {
    if (!isConnected()) throw new ServiceError('UNAVAILABLE', 'The listener is not connected');
  }

  permissions.subscribe((name) => {
    if (name === 'notificationAccess') setBound(true);
  });
  packages.subscribe((event) => {
    if (event.type === 'packageRemoved')
      removeMatchingNotifications((posted) => isSamePackage(posted, event));
  });

  const service: NotificationListener = {
    getSnapshot: async () => (isConnected() ? listNotifications() : null),

    async requestRebind() {
      if (!state.isBound) setBound(true);
    },

    async openNotification(key) {
      assertConnected();
      const active = state.activeByKey[key];
      if (!active?.hasContentIntent) {
        throw new ServiceError('NOT_FOUND', `Notification ${key} has no content intent`);
      }
      const { notification } = active;
      const installed = packages.findPackage(notification);
      foreground.setOpenedApp({
        ...toPackageRef(notification),
        label: notification.appLabel,
        iconUri: installed ? getMainActivity(installed).iconUri : null,
        action: 'notification',
        target: notification.title,
      });
      if (notification.isClearable) removeNotification(key);
    },

    async dismissNotifications(keys) {
      assertConnected();
      const dismissedKeys = new Set(keys);
      removeMatchingNotifications(({ key, isClearable }) => isClearable && dismissedKeys.has(key));
    },

    subscribe: events.subscribe,
  };

  const controls = {
    listNotifications,
    postNotification,
    removeNotification,
    clearNotifications: () => removeMatchingNotifications(() => true),

    /** Posts one event for each notification, spread over the first installed apps. */
    postBurst(notificationCount: number): void {
      const senders = packages.listAvailablePackages().slice(0, BURST_APP_COUNT);
      for (let index = 0; index < notificationCount; index++) {
        const sender = senders[index % senders.length];
        if (sender) postNotification(sender.name, { title: `Update ${index + 1}`, text: 'New' });
      }
    },

    /** Unbinds the service while access stays granted, until the launcher requests a rebind. */
    disconnectListener: () => setBound(false),
  };

  return { service, controls };
}

export type FakeNotificationListener = ReturnType<typeof createFakeNotificationListener>;
