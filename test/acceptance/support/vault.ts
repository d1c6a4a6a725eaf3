import { screen } from '@testing-library/react-native';

import { SAMPLE_PASSKEY } from '../../../dev/scenarios/samplePasskey';
import { hidePackage } from '../../../src/features/vault/hiddenKeysThunks';
import { setPasskey } from '../../../src/features/vault/passkeyThunks';
import type { KeypadKey } from '../../../src/services/LauncherWindow';
import {
  renderLauncher,
  type RenderedLauncher,
  type RenderLauncherOptions,
} from '../../renderLauncher';
import { searchFor } from './home';

export const PASSKEY = SAMPLE_PASSKEY;
export const INCORRECT_PASSKEY = '1111';

/** All three match the digit 3. */
export const VAULT_APPS = [{ name: 'Dating' }, { name: 'Diary' }, { name: 'Files' }];

/** Sets `PASSKEY` and hides the app `appName`, through the store. */
export function arrangeHiddenApp(app: RenderedLauncher, appName: string): Promise<void> {
  return app.perform(async () => {
    await app.dispatch(setPasskey(PASSKEY));
    await app.dispatch(hidePackage(app.getAppEntry(appName)));
  });
}

/** A phone with `VAULT_APPS`, of which Diary is hidden. */
export async function renderWithHiddenApp(options: RenderLauncherOptions = {}) {
  const app = await renderLauncher({ apps: VAULT_APPS, ...options });
  await arrangeHiddenApp(app, 'Diary');
  return app;
}

/** Types `digits` and OK on the hardware keys, which need no query of the rendered tree. */
export function enterPasskey(app: RenderedLauncher, digits: string): Promise<void> {
  return app.perform(() => {
    for (const key of [...digits, 'ok']) app.phone.window.pressHardwareKey(key as KeypadKey);
  });
}

export function openPasskeyScreen(app: RenderedLauncher): Promise<void> {
  return enterPasskey(app, '0000');
}

export async function openVault(app: RenderedLauncher, passkey = PASSKEY): Promise<void> {
  await openPasskeyScreen(app);
  await enterPasskey(app, passkey);
}

export async function failAttempts(app: RenderedLauncher, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterPasskey(app, INCORRECT_PASSKEY);
  }
}

/** From the passkey screen, up to the system's screen-lock prompt. */
export async function requestReset(app: RenderedLauncher): Promise<void> {
  await app.pressButton(/Forgot passkey\?|Reset vault/);
  await app.pressButton('Reset vault');
}

export function isVaultOpen(): boolean {
  return screen.queryByText('Change passkey', { includeHiddenElements: true }) !== null;
}

/** Those of `VAULT_APPS` that the keypad finds. */
export function listVisibleApps(app: RenderedLauncher): Promise<string[]> {
  return searchFor(app, '3');
}
