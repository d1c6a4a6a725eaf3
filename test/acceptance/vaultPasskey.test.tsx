import { screen } from '@testing-library/react-native';

import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { openItemActions } from './support/home';
import {
  enterPasskey,
  isVaultOpen,
  listVisibleApps,
  openPasskeyScreen,
  openVault,
  PASSKEY,
  renderWithHiddenApp,
  VAULT_APPS,
} from './support/vault';

function setPhoneLocked(app: RenderedLauncher, isLocked: boolean): Promise<void> {
  return app.runAction(() => app.phone.screenLock.setLocked(isLocked));
}

/** Submits `PASSKEY`, and runs `interrupt` while the hash is being computed. */
async function submitWithInterruption(app: RenderedLauncher, interrupt: () => Promise<void>) {
  const resumeHashing = app.phone.faults.suspendCalls('security.derivePasskeyHash');
  await enterPasskey(app, PASSKEY);
  await interrupt();
  await app.runAction(resumeHashing);
}

describe('the first visit', () => {
  async function renderFirstVisit() {
    const app = await renderLauncher({ apps: VAULT_APPS });
    await openPasskeyScreen(app);
    return app;
  }

  test('sets a passkey that is entered twice, and stores it only as a salted hash', async () => {
    const app = await renderFirstVisit();

    await enterPasskey(app, '73915826');
    await enterPasskey(app, '73915826');

    expect(isVaultOpen()).toBe(true);
    const { secureStorage, keyValueStorage } = app.phone;
    const storedText = JSON.stringify([secureStorage.getValues(), keyValueStorage.getValues()]);
    expect(storedText).toMatch(/passkeyHash.*salt/);
    expect(storedText).not.toContain('73915826');
  });

  test('starts again when the two entries differ', async () => {
    const app = await renderFirstVisit();

    await enterPasskey(app, '1234');
    await enterPasskey(app, '1235');

    expect(screen.getByText("The two didn't match. Start again.")).toBeOnTheScreen();
    expect(app.phone.secureStorage.getValues()).toEqual({});
  });

  test('ignores OK below 4 digits, and any digit after the eighth', async () => {
    const app = await renderFirstVisit();

    await enterPasskey(app, '123');
    expect(screen.getByLabelText('3 digits entered')).toBeOnTheScreen();

    await app.pressDigits('456789');
    expect(screen.getByLabelText('8 digits entered')).toBeOnTheScreen();
  });

  test('says so and stays locked when the passkey cannot be saved', async () => {
    const app = await renderFirstVisit();
    app.phone.faults.failNextCall('secureStorage.setItem');

    await enterPasskey(app, PASSKEY);
    await enterPasskey(app, PASSKEY);

    expect(screen.getByText(/^Couldn't save it/)).toBeOnTheScreen();
    expect(isVaultOpen()).toBe(false);
  });

  test('is saved on a phone with no screen lock', async () => {
    const app = await renderFirstVisit();
    app.phone.security.setScreenLockEnabled(false);

    await enterPasskey(app, PASSKEY);
    await enterPasskey(app, PASSKEY);

    expect(isVaultOpen()).toBe(true);
  });

  test('asks for the new passkey if it was saved in the background', async () => {
    const app = await renderFirstVisit();
    await enterPasskey(app, PASSKEY);

    await submitWithInterruption(app, () =>
      app.runAction(() => app.phone.apps.switchToApp('Files')),
    );
    await app.pressBack();

    expect(screen.getByText('Enter your passkey')).toBeOnTheScreen();
  });
});

describe('the first hide', () => {
  async function renderFirstHide() {
    const app = await renderLauncher({ apps: VAULT_APPS });
    await openItemActions(app, 'Diary');
    await app.pressButton('Hide in vault');
    await enterPasskey(app, PASSKEY);
    return app;
  }

  test('is cancelled by closing the passkey screen', async () => {
    const app = await renderFirstHide();

    await app.pressButton('Close');

    expect(await listVisibleApps(app)).toContain('Diary');
  });

  test('completes when Home is pressed while the passkey is being saved', async () => {
    const app = await renderFirstHide();

    await submitWithInterruption(app, app.pressHome);

    expect(await listVisibleApps(app)).not.toContain('Diary');
  });
});

describe('unlocking', () => {
  test('Settings > Vault asks for the passkey', async () => {
    const app = await renderWithHiddenApp();
    await app.openRoute({ name: 'settings' });

    await app.pressButton(/^Vault/);
    expect(isVaultOpen()).toBe(false);

    await enterPasskey(app, PASSKEY);
    expect(isVaultOpen()).toBe(true);
  });

  test.each<[string, (app: RenderedLauncher) => Promise<void>]>([
    ['Back is pressed', (app) => app.pressBack()],
    ['another app opens', (app) => app.runAction(() => app.phone.apps.switchToApp('Files'))],
    ['the phone locks', (app) => setPhoneLocked(app, true)],
  ])('the vault stays closed if %s during the check', async (_name, interrupt) => {
    const app = await renderWithHiddenApp();
    await openPasskeyScreen(app);

    await submitWithInterruption(app, () => interrupt(app));

    expect(isVaultOpen()).toBe(false);
  });

  test('typed digits are discarded in the background', async () => {
    const app = await renderWithHiddenApp();
    await openPasskeyScreen(app);
    await app.pressDigits(PASSKEY);

    await app.runAction(() => app.phone.window.runInBackground(() => {}));

    expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
  });

  test('a read that fails because the phone locked is repeated once it is unlocked', async () => {
    const app = await renderWithHiddenApp();
    const resumeReading = app.phone.faults.suspendCalls('secureStorage.getItem');
    await openPasskeyScreen(app);

    await setPhoneLocked(app, true);
    await app.runAction(resumeReading);
    await setPhoneLocked(app, false);

    expect(screen.getByText('Enter your passkey')).toBeOnTheScreen();
  });

  test('a changed passkey replaces the old one', async () => {
    const app = await renderWithHiddenApp();
    await openVault(app);
    await app.pressButton('Change passkey');
    await enterPasskey(app, '90210');
    await enterPasskey(app, '90210');
    await app.pressHome();

    await openVault(app, PASSKEY);
    expect(isVaultOpen()).toBe(false);

    await enterPasskey(app, '90210');
    expect(isVaultOpen()).toBe(true);
  });
});

describe('unreadable secure storage', () => {
  test.each<[string, (phone: RenderedLauncher['phone']) => void]>([
    ['a read rejects', (phone) => phone.disk.setUnreadable('secureStorage', true)],
    ['the value is corrupt', (phone) => phone.secureStorage.corruptValues()],
    ['the value is missing', (phone) => phone.secureStorage.clearValues()],
  ])('keeps the vault locked and offers no new passkey when %s', async (_name, injectFault) => {
    const app = await renderWithHiddenApp();
    injectFault(app.phone);
    await app.restartProcess();

    await openPasskeyScreen(app);

    expect(screen.getByText("The vault can't be opened")).toBeOnTheScreen();
    expect(screen.queryByTestId('keypad')).toBeNull();
    expect(await listVisibleApps(app)).toEqual(['Dating', 'Files']);
  });

  test('asks for the passkey after a retry succeeds', async () => {
    const app = await renderWithHiddenApp();
    app.phone.faults.failNextCall('secureStorage.getItem');
    await openPasskeyScreen(app);

    await app.pressButton('Try again');
    await enterPasskey(app, PASSKEY);

    expect(isVaultOpen()).toBe(true);
  });
});
