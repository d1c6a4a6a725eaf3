import { muteToggled } from '../../src/features/settings/settingsSlice';
import { SAMPLE_NOTIFICATIONS } from '../phone/samples/notifications';
import { revokePermission } from './baseStates';
import { fromFreshInstall, fromSampleData } from './defineScenario';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

const NOTIFICATION_CENTER = { name: 'notificationCenter' } as const;

export const revokeNotificationAccess = (context: ScenarioContext) =>
  revokePermission(context, 'notificationAccess');

/** Access stays granted, but the system does not bind the listener. */
export function disconnectListener({ phone }: ScenarioContext): void {
  phone.faults.suspendCalls('notificationListener.requestRebind');
  phone.window.runInBackground(phone.notifications.disconnectListener);
}

export function postLongNotifications({ phone }: ScenarioContext): void {
  phone.notifications.postNotification('Mail', {
    title: 'Your booking for Friday has changed, and needs a reply before noon tomorrow',
    text: 'The 19:30 performance now starts at 20:15. Keep your seats, move to another day, or ask for a refund.',
  });
  phone.notifications.postNotification('Chat', { title: 'العائلة', text: 'العشاء جاهز الساعة ٨' });
  phone.notifications.postNotification('Weather', { title: '', text: 'Rain from 15:00' });
}

export const NOTIFICATION_SCENARIOS: Scenarios = {
  notifications: fromSampleData(NOTIFICATION_CENTER, ({ phone }) => {
    const { appName, ...fields } = SAMPLE_NOTIFICATIONS[3];
    phone.notifications.postNotification(appName, fields);
  }),
  'notifications-muted': fromSampleData(NOTIFICATION_CENTER, ({ phone, dispatch }) =>
    dispatch(muteToggled({ packageName: phone.apps.getApp('Mail').packageName, isMuted: true })),
  ),
  'notifications-long-text': fromFreshInstall(postLongNotifications, NOTIFICATION_CENTER),
  'notifications-burst': fromFreshInstall(NOTIFICATION_CENTER, ({ phone, waitForText }) => {
    phone.notifications.postBurst(500);
    return waitForText('Clear all');
  }),
  'notifications-empty': fromFreshInstall(NOTIFICATION_CENTER),
  'notifications-connecting': fromFreshInstall(disconnectListener, NOTIFICATION_CENTER),
  'notifications-no-access': fromSampleData(revokeNotificationAccess, NOTIFICATION_CENTER),
};
