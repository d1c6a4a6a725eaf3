import { fireEvent, screen } from '@testing-library/react-native';

import type { NotificationOptions } from '../../../dev/phone/notificationListener.fake';
import { mediaAppToggled, settingsChanged } from '../../../src/features/settings/settingsSlice';
import type { RenderedLauncher } from '../../renderLauncher';

export const NOTIFICATION_BATCH_INTERVAL_MS = 100;
export const LYRICS_SERVER_URL = 'https://lyrics.example.com';

type Element = ReturnType<typeof screen.getByRole>;

/** Runs `action` on the phone, and lets the launcher apply the notification events that it causes. */
export async function performAndFlush(app: RenderedLauncher, action: () => unknown): Promise<void> {
  await app.perform(action);
  await app.advanceTime(NOTIFICATION_BATCH_INTERVAL_MS);
}

export function postNotifications(
  app: RenderedLauncher,
  appName: string,
  ...notifications: NotificationOptions[]
): Promise<void> {
  return performAndFlush(app, () =>
    notifications.forEach((options) => app.phone.notifications.postNotification(appName, options)),
  );
}

/** Allows the Music app, sets the lyrics server, and plays the first sample track at its first line. */
export function playMusic(app: RenderedLauncher, lyricsServerUrl = LYRICS_SERVER_URL) {
  const { packageName } = app.getAppEntry('Music');
  return app.perform(() => {
    app.dispatch(mediaAppToggled({ packageName, isAllowed: true }));
    app.dispatch(settingsChanged({ lyricsServerUrl }));
    app.phone.media.startPlayback('Music', { positionMs: 12_400 });
  });
}

/** Runs a custom TalkBack action of `element`. */
export function performAction(app: RenderedLauncher, element: Element, actionName: string) {
  return app.perform(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** The content of each visible text that matches `pattern`, from top to bottom. */
export function getTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(({ children }) => children[0] as string);
}
