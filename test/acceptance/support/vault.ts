import { screen } from '@testing-library/react-native';

import { hideApps } from '../../../dev/scenarios/baseStates';
import { INCORRECT_PASSKEY, SAMPLE_PASSKEY } from '../../../dev/scenarios/samplePasskey';
import {
  renderLauncher,
  type RenderedLauncher,
  type RenderLauncherOptions,
} from '../../renderLauncher';
import { searchByDigits } from './home';

export const PASSKEY = SAMPLE_PASSKEY;

/** All three match the digit 3. */
export const VAULT_APPS = [{ name: 'Dating' }, { name: 'Diary' }, { name: 'Files' }];

/** Sets `PASSKEY` and hides the app `appName`, through the store. */
export function arrangeHiddenApp(app: RenderedLauncher, appName: string): Promise<void> {
  return app.runAction(() => hideApps(app, [appName]));
}

/** A phone with `VAULT_APPS`, of which Diary is hidden. */
export async function renderWithHiddenApp(options: RenderLauncherOptions = {}) {
  const app = await renderLauncher({ apps: VAULT_APPS, ...options });
  await arrangeHiddenApp(app, 'Diary');
  return app;
}

/** Types `digits` and OK on the hardware keys, which need no query of the rendered tree. */
export function enterPasskey(app: RenderedLauncher, digits: string): Promise<void> {
  return app.runAction(() => app.submitHardwareDigits(digits));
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
  return searchByDigits(app, '3');
}
