import { SAMPLE_NOTIFICATIONS } from '../../phone/samples/notifications';
import { Actions, Readout, Section, type PhoneSectionProps } from './controls';

const POSTABLE_NOTIFICATIONS = {
  Message: SAMPLE_NOTIFICATIONS[0],
  Mail: SAMPLE_NOTIFICATIONS[1],
  Bank: { appName: 'Bank', title: 'Card payment', text: '€4.20 at the bakery' },
  Silent: { appName: 'Weather', title: 'Rain from 16:00', isSilent: true },
  Ongoing: { appName: 'Maps', title: 'Navigating to Central', isOngoing: true },
};

export function NotificationsSection({ phone }: PhoneSectionProps) {
  const { notifications } = phone;
  const postHandlers = Object.entries(POSTABLE_NOTIFICATIONS).map(
    ([label, { appName, ...fields }]) => {
      const post = () => notifications.postNotification(appName, { ...fields, ageMs: 0 });
      return [label, phone.apps.isInstalled(appName) ? post : null] as const;
    },
  );

  return (
    <Section title="Notifications" glyph="Bell">
      <p>Post</p>
      <Actions handlers={Object.fromEntries(postHandlers)} />
      <Readout label="In the system shade" value={notifications.listNotifications().length} />
      <Actions
        handlers={{
          'Burst of 500': () => notifications.postBurst(500),
          'Clear shade': notifications.clearNotifications,
          'Disconnect listener': notifications.disconnectListener,
        }}
      />
    </Section>
  );
}
