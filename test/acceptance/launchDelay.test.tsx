import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { createFolder } from '../../src/features/folders/foldersThunks';
import { pinItem } from '../../src/features/library/libraryChanges';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { pressControl } from './support/forms';
import { openItemActions, searchByDigits } from './support/home';
import { arrangeHiddenApp } from './support/vault';

const DELAY_MS = 5 * SECOND_MS;

/** Both apps match 8, and Taxi is first until Video has a counted launch. */
async function renderWithDelayedApp() {
  const app = await renderLauncher({ apps: [{ name: 'Taxi' }, { name: 'Video' }] });
  await app.runAction(() =>
    app.dispatch(updateAppPreferences(getVideoId(app), { launchDelaySec: 5 })),
  );
  return app;
}

const getVideoId = (app: RenderedLauncher) => app.getAppEntry('Video').id;
const getOpenedLabel = (app: RenderedLauncher) => app.phone.window.getOpenedApp()?.label ?? null;
const queryCountdown = () => screen.queryByText('Still want Video?');

async function openFromResults(app: RenderedLauncher): Promise<void> {
  await app.pressDigits('843');
  await app.pressButton('Video');
}

async function openAfterCountdown(app: RenderedLauncher): Promise<void> {
  await app.advanceTime(DELAY_MS);
  await app.pressButton('Open');
}

const LAUNCH_PATHS: Record<string, (app: RenderedLauncher) => Promise<void>> = {
  'a result': openFromResults,
  OK: async (app) => {
    await app.pressDigits('843');
    await app.pressKey('OK');
  },
  'a pin': async (app) => {
    await app.runAction(() => app.dispatch(pinItem(getVideoId(app), 0)));
    await app.pressButton('Video');
  },
  'a folder': async (app) => {
    await app.runAction(async () => {
      const folderId = await app.dispatch(createFolder('Fun'));
      await app.dispatch(updateAppPreferences(getVideoId(app), { folderId }));
    });
    await app.pressDigits('386');
    await app.pressKey('OK');
    await app.pressButton('Video');
  },
  'All apps': async (app) => {
    await app.openRoute({ name: 'allApps' });
    await app.pressButton(/^Video/);
  },
  'the vault': async (app) => {
    await arrangeHiddenApp(app, 'Video');
    await app.openRoute({ name: 'vault' });
    await app.pressButton(/^Video/);
  },
  'Quick Open': async (app) => {
    await app.runAction(() => app.dispatch(settingsChanged({ quickOpen: true })));
    await app.pressDigits('843');
    await app.advanceTime(500);
  },
};

test.each(Object.entries(LAUNCH_PATHS))(
  'a launch from %s waits for the countdown',
  async (_path, launch) => {
    const app = await renderWithDelayedApp();

    await launch(app);
    expect(queryCountdown()).toBeOnTheScreen();
    expect(getOpenedLabel(app)).toBeNull();
    await openAfterCountdown(app);

    expect(getOpenedLabel(app)).toBe('Video');
  },
);

test.each([
  ['30 seconds', 'Open in 30', null],
  ['Off', null, 'Video'],
])(
  '"%s" chosen in Item Actions applies in the next process',
  async (choice, buttonName, openedLabel) => {
    const app = await renderWithDelayedApp();
    await openItemActions(app, 'Video');
    await app.pressButton(/^Launch delay/);

    await pressControl(app, 'radio', choice);
    await app.restartProcess();
    await openFromResults(app);

    expect(queryButton(/^Open in/)?.props.accessibilityLabel ?? null).toBe(buttonName);
    expect(getOpenedLabel(app)).toBe(openedLabel);
  },
);

test('a chosen delay is confirmed', async () => {
  const app = await renderWithDelayedApp();
  await openItemActions(app, 'Video');
  await app.pressButton(/^Launch delay/);

  await pressControl(app, 'radio', '10 seconds');

  expect(screen.getByText('Video waits 10 seconds')).toBeOnTheScreen();
});

test('Open is disabled until the delay ends, even if the wall clock is set forward', async () => {
  const app = await renderWithDelayedApp();
  await openFromResults(app);

  await app.runAction(() => app.phone.clock.shiftWallClock(MINUTE_MS));
  await app.advanceTime(DELAY_MS - 1);

  expect(queryButton('Open in 1')).toBeDisabled();
});

test('the app does not open by itself when the delay ends', async () => {
  const app = await renderWithDelayedApp();
  await openFromResults(app);

  await app.advanceTime(MINUTE_MS);

  expect(getOpenedLabel(app)).toBeNull();
});

test('"Not now" opens nothing and counts no launch', async () => {
  const app = await renderWithDelayedApp();
  await openFromResults(app);
  await app.advanceTime(DELAY_MS);

  await app.pressButton('Not now');

  expect(queryCountdown()).toBeNull();
  expect(getOpenedLabel(app)).toBeNull();
  expect(await searchByDigits(app, '8')).toEqual(['Taxi', 'Video']);
});

test('Open counts the launch', async () => {
  const app = await renderWithDelayedApp();
  await openFromResults(app);

  await openAfterCountdown(app);

  expect(await searchByDigits(app, '8')).toEqual(['Video', 'Taxi']);
});

test('the countdown says when the app was last opened', async () => {
  const app = await renderWithDelayedApp();
  await openFromResults(app);
  await openAfterCountdown(app);
  await app.advanceTime(12 * MINUTE_MS);
  await app.pressHome();

  await openFromResults(app);

  expect(screen.getByText('You last opened it 12 minutes ago.')).toBeOnTheScreen();
});

test('the time since the last launch is exact between two ticks of the system clock', async () => {
  const app = await renderWithDelayedApp();
  await openFromResults(app);
  await openAfterCountdown(app);
  await app.pressHome();
  await app.advanceTime(12 * MINUTE_MS);

  await openFromResults(app);

  expect(screen.getByText('You last opened it 12 minutes ago.')).toBeOnTheScreen();
});

test('the delay cannot be waited out in another app', async () => {
  const app = await renderWithDelayedApp();
  await openFromResults(app);

  await app.runAction(() => app.phone.apps.switchToApp('Taxi'));
  await app.advanceTime(DELAY_MS);
  await app.pressBack();

  expect(queryCountdown()).toBeNull();
});

test('the countdown closes when its app is uninstalled', async () => {
  const app = await renderWithDelayedApp();
  await openFromResults(app);

  await app.runAction(() => app.phone.apps.removeApp('Video'));

  expect(queryCountdown()).toBeNull();
});
