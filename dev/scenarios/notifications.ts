import { SAMPLE_NOTIFICATIONS } from '../phone/samples/notifications';
import { revokePermission } from './baseStates';
import { fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const NOTIFICATION_SCENARIOS: Scenarios = {
  notifications: fromLivedIn({ name: 'notificationCenter' }, ({ phone }) => {
    const { appName, ...fields } = SAMPLE_NOTIFICATIONS[3];
    phone.notifications.postNotification(appName, fields);
  }),
  'notifications-no-access': fromLivedIn(
    (context) => revokePermission(context, 'notificationAccess'),
    { name: 'notificationCenter' },
  ),
};
