import { screen } from '@testing-library/react-native';

import { WORK_PROFILE_ID } from '../../dev/phone/packageManager';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { renderLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { pressControl } from './support/forms';
import { openItemActions, searchByDigits } from './support/home';
import {
  isVaultOpen,
  listVisibleApps,
  openPasskeyScreen,
  openVault,
  PASSKEY,
  renderWithHiddenApp,
  VAULT_APPS,
} from './support/vault';

test('acceptance check 5: a hidden app leaves the results and is listed in the vault', async () => {
  const app = await renderLauncher({ apps: VAULT_APPS });
  const submitOnKeypad = async (digits: string) => {
    await app.pressDigits(digits);
    await app.pressKey('OK');
  };
  await openItemActions(app, 'Diary');

  await app.pressButton('Hide in vault');
  await submitOnKeypad(PASSKEY);
  await submitOnKeypad(PASSKEY);
  expect(await searchByDigits(app, '342')).toEqual([]);

  await submitOnKeypad('0000');
  await submitOnKeypad(PASSKEY);
  expect(queryButton('Diary')).toBeOnTheScreen();
});

describe('hiding', () => {
  test('a second app asks for no passkey', async () => {
    const app = await renderWithHiddenApp();
    await openItemActions(app, 'Dating');

    await app.pressButton('Hide in vault');

    expect(await listVisibleApps(app)).toEqual(['Files']);
  });

  test('covers every activity of the package, in that profile only', async () => {
    const packageName = 'com.example.diary';
    const app = await renderWithHiddenApp({
      apps: [
        { name: 'Diary', packageName, secondActivityLabel: 'Dream log' },
        { name: 'Work diary', label: 'Diary', packageName, profileId: WORK_PROFILE_ID },
      ],
    });

    expect(await listVisibleApps(app)).toEqual(['Diary, Work']);
  });

  test('lasts through an update, an icon change and a restart', async () => {
    const app = await renderWithHiddenApp();

    await app.runAction(() => app.phone.apps.updateApp('Diary', { label: 'Diary 2' }));
    await app.runAction(() => app.phone.apps.switchActivity('Diary'));
    await app.restartProcess();

    expect(await listVisibleApps(app)).toEqual(['Dating', 'Files']);
  });

  test('lasts while the SD card is unmounted at start', async () => {
    const app = await renderWithHiddenApp({ apps: [{ name: 'Diary', isOnSdCard: true }] });
    await app.runAction(() => app.phone.apps.setSdCardMounted(false));
    await app.restartProcess();

    await app.runAction(() => app.phone.apps.setSdCardMounted(true));

    expect(await listVisibleApps(app)).toEqual([]);
  });

  test('ends when the app is uninstalled', async () => {
    const app = await renderWithHiddenApp();

    await app.runAction(() => app.phone.apps.removeApp('Diary'));
    await app.runAction(() => app.phone.apps.installApp({ name: 'Diary' }));

    expect(await listVisibleApps(app)).toContain('Diary');
  });
});

describe('inside the vault', () => {
  async function renderOpenVault() {
    const app = await renderWithHiddenApp();
    await openVault(app);
    expect(isVaultOpen()).toBe(true);
    return app;
  }

  test('a tap launches the app and locks the vault', async () => {
    const app = await renderOpenVault();

    await app.pressButton('Diary');

    expect(app.phone.window.getOpenedApp()?.label).toBe('Diary');
    expect(isVaultOpen()).toBe(false);
  });

  test('unhiding the last app shows the hint, and the keypad finds the app again', async () => {
    const app = await renderOpenVault();

    await app.pressButton('Unhide Diary');

    expect(screen.getByText('Apps that you hide appear only here.')).toBeOnTheScreen();
    expect(await listVisibleApps(app)).toEqual(['Dating', 'Diary', 'Files']);
  });

  test('the picker hides and unhides apps', async () => {
    const app = await renderOpenVault();
    await app.pressButton('Hide apps');

    await pressControl(app, 'checkbox', 'Dating');
    await pressControl(app, 'checkbox', 'Diary');

    expect(await listVisibleApps(app)).toEqual(['Diary', 'Files']);
  });

  test("the notice about Android's Settings and Recents is not repeated", async () => {
    const app = await renderOpenVault();
    expect(screen.getByText(/Settings and Recents/)).toBeOnTheScreen();

    await app.pressButton('Got it');
    await app.restartProcess();
    await openVault(app);

    expect(isVaultOpen()).toBe(true);
    expect(screen.queryByText(/Settings and Recents/)).toBeNull();
  });

  test.each(['pressBack', 'pressHome'] as const)('%s locks the vault', async (pressKey) => {
    const app = await renderOpenVault();

    await app[pressKey]();
    await openPasskeyScreen(app);

    expect(isVaultOpen()).toBe(false);
    expect(screen.getByText('Enter your passkey')).toBeOnTheScreen();
  });

  test('going to the background closes the vault and the screens above it', async () => {
    const app = await renderOpenVault();
    await app.pressButton('Hide apps');

    await app.runAction(() => app.phone.window.runInBackground(() => {}));

    expect(screen.queryByText('Diary', { includeHiddenElements: true })).toBeNull();
  });
});

describe('FLAG_SECURE', () => {
  test('is set from the passkey screen until the vault is left, with no gap', async () => {
    const app = await renderWithHiddenApp();
    await app.runAction(() =>
      app.dispatch(updateAppPreferences(app.getAppEntry('Diary').id, { launchDelaySec: 5 })),
    );
    const flagValues = [app.phone.window.getFlags().isSecure];
    app.phone.subscribeToChanges(() => {
      const { isSecure } = app.phone.window.getFlags();
      if (isSecure !== flagValues.at(-1)) flagValues.push(isSecure);
    });

    await openVault(app);
    await app.pressButton('Hide apps');
    await app.pressBack();
    await app.pressButton('Diary');
    await app.pressButton('Not now');
    expect(flagValues).toEqual([false, true]);

    await app.pressBack();
    expect(flagValues).toEqual([false, true, false]);
  });

  test('stays set in the background, where Recents takes its snapshot', async () => {
    const app = await renderWithHiddenApp();
    await openVault(app);

    await app.runAction(() => app.phone.apps.switchToApp('Files'));
    expect(app.phone.window.getFlags().isSecure).toBe(true);

    await app.pressHome();
    expect(app.phone.window.getFlags().isSecure).toBe(false);
  });
});
