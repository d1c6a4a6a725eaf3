import { screen } from '@testing-library/react-native';

import type { RenderedLauncher } from '../renderLauncher';
import {
  failAttempts,
  isVaultOpen,
  listVisibleApps,
  openPasskeyScreen,
  openVault,
  renderWithHiddenApp,
  requestReset,
} from './support/vault';

async function renderPasskeyScreen() {
  const app = await renderWithHiddenApp();
  await openPasskeyScreen(app);
  return app;
}

async function expectVaultReset(app: RenderedLauncher): Promise<void> {
  expect(screen.getByText('Vault reset. All apps are visible')).toBeOnTheScreen();
  await app.restartProcess();
  expect(await listVisibleApps(app)).toContain('Diary');
  await openPasskeyScreen(app);
  expect(screen.getByText('Choose a passkey')).toBeOnTheScreen();
}

test('a reset after the screen lock unhides all apps and clears passkey and lockout', async () => {
  const app = await renderPasskeyScreen();
  await failAttempts(app, 5);

  await requestReset(app);
  expect(app.phone.dialogs.getOpenDialog()?.kind).toBe('screenLockPrompt');
  await app.answerDialog('confirm');

  await expectVaultReset(app);
});

test('a cancelled screen lock changes nothing', async () => {
  const app = await renderPasskeyScreen();

  await requestReset(app);
  await app.answerDialog(null);

  expect(await listVisibleApps(app)).not.toContain('Diary');
  await openVault(app);
  expect(isVaultOpen()).toBe(true);
});

test('a screen-lock prompt that fails to open changes nothing', async () => {
  const app = await renderPasskeyScreen();
  app.phone.faults.failNextCall('security.confirmScreenLock');

  await requestReset(app);

  expect(screen.getByText(/Couldn't reset the vault/)).toBeOnTheScreen();
  expect(await listVisibleApps(app)).not.toContain('Diary');
});

test('a phone with no screen lock asks for confirmation only', async () => {
  const app = await renderWithHiddenApp();
  app.phone.security.setScreenLockEnabled(false);
  await openPasskeyScreen(app);

  await requestReset(app);

  await expectVaultReset(app);
});

test('a reset replaces a corrupt passkey, even if the biometric key cannot be deleted', async () => {
  const app = await renderWithHiddenApp();
  app.phone.secureStorage.corruptValues();
  app.phone.faults.failNextCall('secureStorage.removeBiometricSentinel');
  await openPasskeyScreen(app);

  await requestReset(app);
  await app.answerDialog('confirm');

  await expectVaultReset(app);
});

test('a reset that cannot clear the passkey says that the apps are visible', async () => {
  const app = await renderPasskeyScreen();
  app.phone.faults.failNextCall('secureStorage.removeItem');

  await requestReset(app);
  await app.answerDialog('confirm');

  expect(screen.getByText(/All apps are visible, but the passkey/)).toBeOnTheScreen();
});

test('a reset from Change passkey closes the vault', async () => {
  const app = await renderWithHiddenApp();
  await openVault(app);
  app.phone.security.setScreenLockEnabled(false);
  app.phone.faults.failNextCall('secureStorage.getItem');
  await app.pressButton('Change passkey');

  await requestReset(app);

  expect(isVaultOpen()).toBe(false);
});
