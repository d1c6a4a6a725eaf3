import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { renderLauncher } from '../renderLauncher';
import { fireAccessibilityAction, getTexts } from './support/elements';
import { postNotifications } from './support/notifications';
import { arrangeHiddenApp } from './support/vault';

async function renderWithMail() {
  const app = await renderLauncher();
  await postNotifications(app, 'Mail', { title: 'Tickets', text: 'Row F', ageMs: 18 * MINUTE_MS });
  const getPhoneTitles = () =>
    app.phone.notifications.listNotifications().map(({ title }) => title);
  return { app, getPhoneTitles };
}

describe('chip', () => {
  test('a playing podcast and an ongoing download are not counted', async () => {
    const { app } = await renderWithMail();

    await app.runAction(() => app.phone.media.startPlayback('Podcasts'));
    await postNotifications(app, 'Files', { title: 'Downloading', isOngoing: true });

    expect(screen.getByRole('button', { name: '1 notification' })).toBeOnTheScreen();
  });

  test("a hidden app's notification changes no count and has no row", async () => {
    const { app } = await renderWithMail();
    await arrangeHiddenApp(app, 'Dating');

    await postNotifications(app, 'Dating', { title: 'New match' });

    await app.pressButton('1 notification');
    expect(getTexts(/Tickets|New match|Dating/)).toEqual(['Tickets']);
    await app.openRoute({ name: 'quickGlance' });
    expect(getTexts(/Tickets|New match|Dating/)).toEqual(['Tickets']);
  });
});

describe('Notification Center', () => {
  test('groups by app, with the newest first', async () => {
    const { app } = await renderWithMail();
    await postNotifications(
      app,
      'Messages',
      { title: 'Parcel', ageMs: 40 * MINUTE_MS },
      { title: 'Lunch' },
    );

    await app.pressButton('3 notifications');

    expect(getTexts(/^(Messages|·|Mail|Parcel|Lunch|Tickets)/)).toEqual([
      'Messages',
      '· 2',
      'Lunch',
      'Parcel',
      'Mail',
      'Tickets',
    ]);
  });

  test('an age is exact between two ticks of the system clock', async () => {
    const app = await renderLauncher();
    await app.advanceTime(30 * SECOND_MS);
    await postNotifications(app, 'Mail', { title: 'Tickets', ageMs: 2 * MINUTE_MS });

    await app.pressButton('1 notification');

    expect(getTexts(/ min$/)).toEqual(['2 min']);
  });

  test('an update replaces its row', async () => {
    const app = await renderLauncher();
    await app.openRoute({ name: 'notificationCenter' });
    await postNotifications(app, 'Taxi', { key: 'ride', title: 'Arriving in 5' });

    await postNotifications(app, 'Taxi', { key: 'ride', title: 'Arriving now' });

    expect(getTexts(/Arriving/)).toEqual(['Arriving now']);
  });

  test('a renamed app is listed under its alias', async () => {
    const { app } = await renderWithMail();
    const appId = app.getAppEntry('Mail').id;
    await app.runAction(() => app.dispatch(updateAppPreferences(appId, { alias: 'Post' })));

    await app.pressButton('1 notification');

    expect(screen.getByRole('heading', { name: 'Post' })).toBeOnTheScreen();
  });

  test('a tap opens the notification', async () => {
    const { app } = await renderWithMail();
    await app.pressButton('1 notification');

    await app.pressButton(/Tickets/);

    expect(app.phone.window.getOpenedApp()).toMatchObject({ label: 'Mail', target: 'Tickets' });
  });

  test("the app's launch delay comes before the notification opens", async () => {
    const { app } = await renderWithMail();
    const appId = app.getAppEntry('Mail').id;
    await app.runAction(() => app.dispatch(updateAppPreferences(appId, { launchDelaySec: 5 })));
    await app.pressButton('1 notification');

    await app.pressButton(/Tickets/);
    await app.advanceTime(5000);
    expect(app.phone.window.getOpenedApp()).toBeNull();

    await app.pressButton(/^Open/);
    expect(app.phone.window.getOpenedApp()).toMatchObject({ label: 'Mail', target: 'Tickets' });
  });

  test('a notification that cannot be opened says so', async () => {
    const app = await renderLauncher();
    await postNotifications(app, 'Clock', { title: 'Alarm set', hasContentIntent: false });
    await app.pressButton('1 notification');

    await app.pressButton(/Alarm set/);

    expect(screen.getByText("This notification can't be opened")).toBeOnTheScreen();
  });

  test("TalkBack's Dismiss action removes it from the list and the phone", async () => {
    const { app, getPhoneTitles } = await renderWithMail();
    await app.pressButton('1 notification');

    await fireAccessibilityAction(app, screen.getByRole('button', { name: /Tickets/ }), 'dismiss');

    expect(screen.getByText('All clear')).toBeOnTheScreen();
    expect(getPhoneTitles()).toEqual([]);
  });

  test('a failed dismissal keeps the row and says so', async () => {
    const { app } = await renderWithMail();
    await app.pressButton('1 notification');
    app.phone.faults.failNextCall('notificationListener.dismissNotifications');

    await app.pressButton('Clear all');

    expect(getTexts(/Tickets|Couldn't/)).toEqual(['Tickets', "Couldn't dismiss"]);
  });

  test('Clear all dismisses only the visible rows', async () => {
    const { app, getPhoneTitles } = await renderWithMail();
    await arrangeHiddenApp(app, 'Dating');
    await postNotifications(app, 'Dating', { title: 'New match' });
    await app.runAction(() => app.phone.media.startPlayback('Music'));
    await app.openRoute({ name: 'notificationCenter' });

    await app.pressButton('Clear all');

    expect(getPhoneTitles()).toEqual(['New match', 'Slow Morning']);
  });

  test('Clear all leaves no group summary in place of the rows', async () => {
    const app = await renderLauncher();
    await postNotifications(
      app,
      'Messages',
      { title: '1 new message', groupKey: 'chats', isGroupSummary: true },
      { title: 'Lunch', groupKey: 'chats' },
    );
    await app.pressButton('1 notification');

    await app.pressButton('Clear all');

    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });

  test('a muted app stays listed, and leaves the chip and Quick Glance', async () => {
    const { app } = await renderWithMail();
    await app.pressButton('1 notification');

    await app.pressButton('Mute Mail');

    expect(getTexts(/^Mail|^·|Tickets/)).toEqual(['Mail', '· Muted', 'Tickets']);
    await app.pressHome();
    expect(screen.queryByRole('button', { name: '1 notification' })).toBeNull();
    await app.openRoute({ name: 'quickGlance' });
    expect(screen.getByText('No new notifications')).toBeOnTheScreen();
  });

  test('unmuting brings the chip back', async () => {
    const { app } = await renderWithMail();
    await app.pressButton('1 notification');
    await app.pressButton('Mute Mail');

    await app.pressButton('Unmute Mail');
    await app.pressHome();

    expect(screen.getByRole('button', { name: '1 notification' })).toBeOnTheScreen();
  });
});

describe('Quick Glance', () => {
  test('shows the 5 newest that are not silent', async () => {
    const app = await renderLauncher();
    const notifications = [1, 2, 3, 4, 5, 6, 7].map((number) => ({
      title: `Letter ${number}`,
      ageMs: number * MINUTE_MS,
      isSilent: number === 2,
    }));
    await postNotifications(app, 'Mail', ...notifications);

    await app.openRoute({ name: 'quickGlance' });

    expect(getTexts(/^Letter/)).toEqual([1, 3, 4, 5, 6].map((number) => `Letter ${number}`));
  });

  test('a row has the title, the app and an age that advances', async () => {
    const { app } = await renderWithMail();
    await app.openRoute({ name: 'quickGlance' });

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: /Tickets/ })).toHaveTextContent('TicketsMail19 min');
  });
});
