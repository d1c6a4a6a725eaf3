import type { NotificationOptions } from '../../../dev/phone/notificationListener.fake';
import type { RenderedLauncher } from '../../renderLauncher';

const NOTIFICATION_BATCH_INTERVAL_MS = 100;

/** Runs `action` on the phone, and lets the launcher apply the notification events that it causes. */
export async function runAndFlushNotifications(
  app: RenderedLauncher,
  action: () => unknown,
): Promise<void> {
  await app.runAction(action);
  await app.advanceTime(NOTIFICATION_BATCH_INTERVAL_MS);
}

export function postNotifications(
  app: RenderedLauncher,
  appName: string,
  ...notifications: NotificationOptions[]
): Promise<void> {
  return runAndFlushNotifications(app, () =>
    notifications.forEach((options) => app.phone.notifications.postNotification(appName, options)),
  );
}
