import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';

import type { TimerNotification } from '../../services/TimerAlerts';
import type { ScheduledAlert, TimerNotifier } from './TimerNotifier';

// A channel's sound and vibration cannot be changed after creation. Changing them needs a new id.
const COUNTDOWN_CHANNEL_ID = 'timer-countdown';
const ALERT_CHANNEL_ID = 'timer-alerts';
const VIBRATION_PATTERN_MS = [100, 400, 200, 400];
const COUNTDOWN_NOTIFICATION_ID = 'timer-countdown';

const SHARED_ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default', launchActivity: 'default' },
};

// React Native keeps JavaScript timers running in the background while a service task is pending.
let isServiceRequested = false;
const serviceTaskResolvers: (() => void)[] = [];

function runServiceTask(): Promise<void> {
  return new Promise((resolve) => {
    if (isServiceRequested) serviceTaskResolvers.push(resolve);
    else resolve();
  });
}

function createCountdownNotification(
  { title, body, endsAt }: TimerNotification,
  options: NotificationAndroid,
): Notification {
  return {
    id: COUNTDOWN_NOTIFICATION_ID,
    title,
    body,
    android: {
      ...SHARED_ANDROID_OPTIONS,
      channelId: COUNTDOWN_CHANNEL_ID,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      timestamp: endsAt,
      showChronometer: true,
      chronometerDirection: 'down',
      ...options,
    },
  };
}

function createAlertNotification(alert: ScheduledAlert): Notification {
  const { id, title, body, endsAt, nextCountdown } = alert;
  return {
    id,
    title,
    body,
    // The runtime that handles the delivery may be a new one, so the alert carries its own data.
    data: { alert: JSON.stringify(alert) },
    android: {
      ...SHARED_ANDROID_OPTIONS,
      channelId: ALERT_CHANNEL_ID,
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      ...(nextCountdown && { timeoutAfter: getTimeoutMs(endsAt, nextCountdown.endsAt) }),
    },
  };
}

/** Notifee accepts only a positive integer. */
function getTimeoutMs(startMs: number, endMs: number): number {
  return Math.max(1, Math.round(endMs - startMs));
}

export const notifeeNotifier: TimerNotifier = {
  createChannels: (names) =>
    notifee.createChannels([
      {
        id: COUNTDOWN_CHANNEL_ID,
        name: names.countdown,
        importance: AndroidImportance.LOW,
        vibration: false,
        badge: false,
      },
      {
        id: ALERT_CHANNEL_ID,
        name: names.alerts,
        importance: AndroidImportance.HIGH,
        sound: 'default',
        vibration: true,
        vibrationPattern: VIBRATION_PATTERN_MS,
      },
    ]),
  listPendingAlertIds: () => notifee.getTriggerNotificationIds(),
  cancelAlerts: (ids) => notifee.cancelTriggerNotifications(ids),

  async scheduleAlert(alert, isExact) {
    await notifee.createTriggerNotification(createAlertNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: alert.endsAt,
      // Doze throttles every exact alarm type except the alarm clock.
      alarmManager: {
        type: isExact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
  },

  async showCountdown(countdown) {
    isServiceRequested = true;
    try {
      await notifee.displayNotification(
        createCountdownNotification(countdown, { asForegroundService: true }),
      );
    } catch (error) {
      // From Android 12, an inexact alarm does not permit starting a foreground service.
      console.warn('Showing the countdown without a foreground service', error);
      const timeoutAfter = getTimeoutMs(Date.now(), countdown.endsAt);
      await notifee.displayNotification(createCountdownNotification(countdown, { timeoutAfter }));
    }
  },

  async hideCountdown() {
    isServiceRequested = false;
    await notifee.stopForegroundService();
    serviceTaskResolvers.splice(0).forEach((resolve) => resolve());
    await notifee.cancelDisplayedNotification(COUNTDOWN_NOTIFICATION_ID);
  },
};

export function registerNotifeeHandlers(
  onAlertDelivery: (alert: ScheduledAlert) => Promise<void>,
): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const alertJson = detail.notification?.data?.alert;
    if (type !== EventType.DELIVERED || typeof alertJson !== 'string') return;
    try {
      await onAlertDelivery(JSON.parse(alertJson) as ScheduledAlert);
    } catch (error) {
      // No caller awaits an event, and a headless task that rejects stays active until its timeout.
      console.warn('Failed to update the countdown after an alert', error);
    }
  }

  notifee.registerForegroundService(runServiceTask);
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
}
