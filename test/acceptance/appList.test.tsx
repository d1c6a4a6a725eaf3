import { screen } from '@testing-library/react-native';

import { WORK_PROFILE_ID } from '../../dev/phone/packageManager';
import { renderLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { launchByKeypad, pinToSlot, searchByDigits } from './support/home';

describe('package changes', () => {
  test('an installed app can be found at once', async () => {
    const app = await renderLauncher();

    await app.runAction(() => app.phone.apps.installApp({ name: 'Zoo' }));

    expect(await searchByDigits(app, '966')).toEqual(['Zoo']);
  });

  test('an update changes the label and keeps the pin', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Maps', 1);

    await app.runAction(() => app.phone.apps.updateApp('Maps', { label: 'Atlas' }));

    expect(queryButton('Atlas')).toBeOnTheScreen();
  });

  test('an uninstalled app has no pin when it is installed again', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Yoga', 1);

    await app.runAction(() => app.phone.apps.removeApp('Yoga'));
    await app.runAction(() => app.phone.apps.installApp({ name: 'Yoga' }));

    expect(queryButton('Yoga')).toBeNull();
  });

  test('the scan at start deletes an app that was uninstalled while the process was dead', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Yoga', 1);
    await app.runAction(() => app.phone.killProcess());
    app.phone.apps.removeApp('Yoga');

    await app.restartProcess();
    await app.runAction(() => app.phone.apps.installApp({ name: 'Yoga' }));

    expect(queryButton('Yoga')).toBeNull();
  });

  test('a package with two launcher activities has two entries, each opening its own', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Mail', secondActivityLabel: 'Maps' }] });
    expect(await searchByDigits(app, '62')).toEqual(['Mail', 'Maps']);

    await app.pressDigits('62');
    await app.pressButton('Maps');

    expect(app.phone.window.getOpenedApp()?.activityName).toMatch(/SecondActivity$/);
  });

  test('an app that switches its activity keeps its pin and opens the new activity', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Maps', 1);

    await app.runAction(() => app.phone.apps.switchActivity('Maps'));
    await app.pressButton('Maps');

    expect(app.phone.window.getOpenedApp()?.activityName).toMatch(/AlternateIcon$/);
  });

  test('an app that switches its activity keeps its launch count', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Mail' }, { name: 'Maps' }] });
    await launchByKeypad(app, 'Maps');

    await app.runAction(() => app.phone.apps.switchActivity('Maps'));

    expect(await searchByDigits(app, '6')).toEqual(['Maps', 'Mail']);
  });
});

describe('absent apps', () => {
  test('the apps of an SD card that mounts after boot return with their pins', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Chess', isOnSdCard: true }] });
    await pinToSlot(app, 'Chess', 1);
    await app.runAction(() => app.phone.reboot());
    app.phone.apps.setSdCardMounted(false);
    await app.restartProcess();
    expect(queryButton('Chess')).toBeNull();

    await app.runAction(() => app.phone.apps.setSdCardMounted(true));

    expect(queryButton('Chess')).toBeOnTheScreen();
  });

  test('an app that exists only in the work profile is listed and marked', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Timesheet', profileId: WORK_PROFILE_ID }] });

    expect(await searchByDigits(app, '846')).toEqual(['Timesheet, Work']);
  });

  test('the apps of a paused work profile are not listed', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Timesheet', profileId: WORK_PROFILE_ID }] });

    await app.runAction(() => app.phone.apps.setWorkProfilePaused(true));

    expect(await searchByDigits(app, '846')).toEqual([]);
  });
});

describe('the scan at start', () => {
  test('Home opens a stored app before the scan, billing or lyrics have answered', async () => {
    const app = await renderLauncher();
    app.phone.faults.suspendCalls('appCatalog.listApps');
    app.phone.faults.suspendCalls('billing.currentEntitlement');
    app.phone.faults.suspendCalls('lyricsSource.find');
    await app.restartProcess();

    await app.pressDigits('225');
    await app.pressKey('OK');

    expect(app.phone.window.getOpenedApp()?.label).toBe('Calculator');
  });

  test('writes nothing when no app has changed', async () => {
    const app = await renderLauncher();
    const writeCount = app.phone.faults.getCallCount('database.executeTransaction');

    await app.restartProcess();

    expect(app.phone.faults.getCallCount('database.executeTransaction')).toBe(writeCount);
  });

  test('is repeated on resume after it failed', async () => {
    const app = await renderLauncher({
      preparePhone: (phone) => phone.faults.failNextCall('appCatalog.listApps'),
    });
    await app.pressDigits('964');
    expect(app.getResultLabels()).toEqual([]);

    await app.runAction(() => app.phone.apps.switchToApp('Maps'));

    expect(await searchByDigits(app, '964')).toEqual(['Yoga']);
  });

  test('is not repeated on an ordinary resume', async () => {
    const app = await renderLauncher();

    await launchByKeypad(app, 'Maps');

    expect(app.phone.faults.getCallCount('appCatalog.listApps')).toBe(1);
  });
});

describe('All apps', () => {
  const APPS = [{ name: 'Почта' }, { name: 'calendar' }, { name: 'Bank' }, { name: '2048' }];

  test('lists the apps from A to Z, each with its first digits', async () => {
    const app = await renderLauncher({ apps: APPS });

    await app.openRoute({ name: 'allApps' });

    const codes = screen.getAllByText(/^\d-\d-\d$/).map(({ props }) => String(props.children));
    expect(codes).toEqual(['2-0-4', '2-2-6', '2-2-5', '7-6-2']);
  });

  test('a tap opens the app', async () => {
    const app = await renderLauncher({ apps: APPS });
    await app.openRoute({ name: 'allApps' });

    await app.pressButton('Bank');

    expect(app.phone.window.getOpenedApp()?.label).toBe('Bank');
  });

  test('a long press opens its actions', async () => {
    const app = await renderLauncher({ apps: APPS });
    await app.openRoute({ name: 'allApps' });

    await app.longPressButton('Bank');

    expect(queryButton('Hide in vault')).toBeOnTheScreen();
  });
});
