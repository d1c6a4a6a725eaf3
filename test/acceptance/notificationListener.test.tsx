import { screen } from '@testing-library/react-native';

import type { Route } from '../../src/features/navigation/routes';
import { renderLauncher } from '../renderLauncher';
import { getTexts } from './support/elements';
import { FIRST_LINE, playMusic } from './support/media';
import { postNotifications, runAndFlushNotifications } from './support/notifications';

const ACCESS_PROMPT = 'Allow notification access';

const NOTIFICATION_VIEWS: [name: string, route: Route | null, content: string][] = [
  ['the chip', null, '1 notification'],
  ['Quick Glance', { name: 'quickGlance' }, 'Tickets'],
  ['the Notification Center', { name: 'notificationCenter' }, 'Tickets'],
  ['the lyrics sheet', { name: 'lyrics' }, FIRST_LINE],
];

async function renderWithContent(route: Route | null, notificationAccess: boolean) {
  const app = await renderLauncher({ grants: { notificationAccess } });
  await playMusic(app);
  await postNotifications(app, 'Mail', { title: 'Tickets' });
  if (route) await app.openRoute(route);
  return app;
}

describe('access', () => {
  test('acceptance check 9: Quick Glance shows the grant prompt without access', async () => {
    const app = await renderLauncher({ grants: { notificationAccess: false } });

    await app.pressKey('Menu');
    await app.pressButton('Quick Glance');

    expect(screen.getByText(ACCESS_PROMPT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow access' })).toBeOnTheScreen();
  });

  test.each(NOTIFICATION_VIEWS)(
    '%s recovers when its button grants access',
    async (_name, route, content) => {
      const app = await renderWithContent(route, false);
      if (!route) await app.pressButton(ACCESS_PROMPT);

      await app.pressButton('Allow access');
      await app.answerDialog('allow');
      if (!route) await app.pressBack();

      expect(screen.getByText(content)).toBeOnTheScreen();
      expect(screen.queryByText(ACCESS_PROMPT)).toBeNull();
    },
  );

  test.each(NOTIFICATION_VIEWS)(
    '%s follows changes of access while open',
    async (_name, route, content) => {
      const app = await renderWithContent(route, true);
      const setAccess = (isGranted: boolean) =>
        app.runAction(() => app.phone.permissions.setGranted('notificationAccess', isGranted));
      const pattern = new RegExp(`^(${content}|${ACCESS_PROMPT})$`);

      await setAccess(false);
      expect(getTexts(pattern)).toEqual([ACCESS_PROMPT]);

      await setAccess(true);
      expect(getTexts(pattern)).toEqual([content]);
    },
  );
});

describe('connection', () => {
  test('a listener that the system unbinds is bound again', async () => {
    const app = await renderLauncher();
    await runAndFlushNotifications(app, app.phone.notifications.disconnectListener);

    await postNotifications(app, 'Mail', { title: 'Tickets' });

    expect(screen.getByText('1 notification')).toBeOnTheScreen();
  });

  test('Quick Glance does not claim an empty list while the listener is unbound', async () => {
    const app = await renderWithContent({ name: 'quickGlance' }, true);
    app.phone.faults.suspendCalls('notificationListener.requestRebind');

    await runAndFlushNotifications(app, app.phone.notifications.disconnectListener);

    expect(screen.getByText('Connecting to your notifications…')).toBeOnTheScreen();
  });

  test('the Quick Glance summary covers only to-dos while notifications cannot be read', async () => {
    await renderWithContent({ name: 'quickGlance' }, false);

    expect(getTexts(/^Nothing (to do|needs)/)).toEqual(['Nothing to do today.']);
  });

  test('Try again recovers from a failed snapshot', async () => {
    const app = await renderWithContent(null, true);
    app.phone.faults.failNextCall('notificationListener.getSnapshot');
    await app.restartProcess();
    await app.openRoute({ name: 'notificationCenter' });

    await app.pressButton('Try again');

    expect(screen.getByText('Tickets')).toBeOnTheScreen();
  });

  test('a notification posted in the background is read only on resume', async () => {
    const app = await renderLauncher();
    await app.runAction(() => app.phone.screenLock.setLocked(true));
    const backgroundState = app.getState();

    await postNotifications(app, 'Mail', { title: 'Tickets' });
    expect(app.getState()).toBe(backgroundState);

    await app.runAction(() => app.phone.screenLock.setLocked(false));
    expect(screen.getByText('1 notification')).toBeOnTheScreen();
  });
});

describe('a burst of 500', () => {
  test('is one store update, which a key press does not wait for', async () => {
    const app = await renderLauncher();
    await app.runAction(() => app.phone.notifications.postBurst(500));
    await app.pressDigits('225');
    expect(app.getResultLabels()).toContain('Calculator');
    await app.longPressKey('Delete');
    const handleUpdate = jest.fn();

    await runAndFlushNotifications(app, () => app.launcher.store.subscribe(handleUpdate));

    expect(handleUpdate).toHaveBeenCalledTimes(1);
    expect(screen.getByText('500 notifications')).toBeOnTheScreen();
  });

  test('mounts only the first rows of the Notification Center', async () => {
    const app = await renderLauncher();
    await runAndFlushNotifications(app, () => app.phone.notifications.postBurst(500));

    await app.pressButton('500 notifications');

    expect(getTexts(/^Update \d+$/).length).toBeLessThan(30);
  });
});

test('notification text reaches neither storage nor the log', async () => {
  const app = await renderLauncher();
  const { phone } = app;
  await postNotifications(app, 'Bank', { title: 'Secret title', text: 'Secret text' });
  await app.pressButton('1 notification');

  await app.pressButton('Mute Bank');
  phone.faults.failNextCall('notificationListener.openNotification');
  await app.pressButton(/Secret title/);
  phone.faults.failNextCall('notificationListener.dismissNotifications');
  await app.pressButton('Clear all');
  await app.runAction(() => void app.flushPersistedState());

  const databaseText = Buffer.from(phone.database.exportFile()!).toString();
  const keyValueText = JSON.stringify([
    phone.keyValueStorage.getValues(),
    phone.secureStorage.getValues(),
  ]);
  const logText = JSON.stringify(jest.mocked(console.warn).mock.calls);
  // Each of the three holds other data from this test.
  expect(databaseText).toContain('Bank');
  expect(keyValueText).toContain(app.getAppEntry('Bank').packageName);
  expect(logText).toContain('dismissNotifications');
  expect(databaseText + keyValueText + logText).not.toContain('Secret');
});
