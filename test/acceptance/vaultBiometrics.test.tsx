import { screen } from '@testing-library/react-native';

import { queryButton } from './support/elements';
import { pressControl } from './support/forms';
import {
  enterPasskey,
  failAttempts,
  isVaultOpen,
  openPasskeyScreen,
  openVault,
  PASSKEY,
  renderWithHiddenApp,
} from './support/vault';

const SWITCH_NAME = /Unlock with biometrics/;

async function renderWithBiometrics() {
  const app = await renderWithHiddenApp();
  await openVault(app);
  await pressControl(app, 'switch', SWITCH_NAME);
  await app.answerDialog('confirm');
  await app.pressHome();
  return app;
}

test('biometrics are off until they are turned on', async () => {
  const app = await renderWithHiddenApp();

  await openPasskeyScreen(app);

  expect(app.phone.dialogs.getOpenDialog()).toBeNull();
  expect(queryButton('Use biometrics')).toBeNull();
});

test('a passed prompt opens the vault', async () => {
  const app = await renderWithBiometrics();
  await openPasskeyScreen(app);
  expect(isVaultOpen()).toBe(false);

  await app.answerDialog('confirm');

  expect(isVaultOpen()).toBe(true);
});

test('a cancelled prompt leaves the vault locked, and can be opened again', async () => {
  const app = await renderWithBiometrics();
  await openPasskeyScreen(app);

  await app.answerDialog(null);
  await app.pressButton('Use biometrics');

  expect(isVaultOpen()).toBe(false);
  expect(app.phone.dialogs.getOpenDialog()?.kind).toBe('biometricPrompt');
});

test('the lockout blocks biometrics', async () => {
  const app = await renderWithBiometrics();
  await openPasskeyScreen(app);
  await app.answerDialog(null);
  await failAttempts(app, 5);
  await app.pressHome();

  await openPasskeyScreen(app);

  expect(app.phone.dialogs.getOpenDialog()).toBeNull();
  expect(queryButton('Use biometrics')).toBeNull();
});

test('a read that showed no prompt is not an unlock', async () => {
  const app = await renderWithBiometrics();
  app.phone.secureStorage.setBiometryMode('silentFallback');

  await openPasskeyScreen(app);

  expect(isVaultOpen()).toBe(false);
  expect(screen.getByText("Biometrics didn't work. Use your passkey")).toBeOnTheScreen();
});

test('an invalidated key turns biometrics off, and the passkey still works', async () => {
  const app = await renderWithBiometrics();
  app.phone.secureStorage.invalidateBiometricKey();

  await openPasskeyScreen(app);
  await enterPasskey(app, PASSKEY);

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
});

test('biometrics cannot be turned on when the keystore does not enforce them', async () => {
  const app = await renderWithHiddenApp();
  app.phone.secureStorage.setBiometryMode('silentFallback');
  await openVault(app);

  await pressControl(app, 'switch', SWITCH_NAME);

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  expect(screen.getByText("Couldn't change biometrics on this phone")).toBeOnTheScreen();
});

test('the switch is disabled on a phone with no enrolled biometrics', async () => {
  const app = await renderWithHiddenApp();
  app.phone.secureStorage.setBiometryMode('unavailable');

  await openVault(app);

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeDisabled();
});

test('turning biometrics off ends the prompt', async () => {
  const app = await renderWithBiometrics();
  await openPasskeyScreen(app);
  await app.answerDialog('confirm');

  await pressControl(app, 'switch', SWITCH_NAME);
  await app.pressHome();
  await openPasskeyScreen(app);

  expect(app.phone.dialogs.getOpenDialog()).toBeNull();
});
