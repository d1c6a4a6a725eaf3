import { selectVisibleItems } from '../../src/features/library/librarySelectors';
import { onboardingSkipped } from '../../src/features/onboarding/onboardingSlice';
import { purchasePlan } from '../../src/features/premium/premiumThunks';
import { mediaAppToggled, settingsChanged } from '../../src/features/settings/settingsSlice';
import { hidePackage } from '../../src/features/vault/hiddenKeysThunks';
import { setPasskey } from '../../src/features/vault/passkeyThunks';
import { addWidget } from '../../src/features/widgets/addWidgetThunks';
import { selectStacks } from '../../src/features/widgets/widgetsSelectors';
import type { PermissionName } from '../../src/services/Permissions';
import { LYRICS_SERVER_URL } from '../../test/lyrics.fake';
import type { LauncherDriver } from '../launcherDriver';
import { SAMPLE_PASSKEY } from './samplePasskey';

const FIRST_LYRIC_POSITION_MS = 12_400;

/** The id of the shortcut or folder labelled `label`. For an app, use `getAppEntry`. */
export function getItemId({ getState }: LauncherDriver, label: string): string {
  const item = selectVisibleItems(getState()).find((candidate) => candidate.label === label);
  if (!item) throw new Error(`No visible item has the label "${label}"`);
  return item.id;
}

/** Home after onboarding, with nothing set up. */
export function setUpFreshInstall({ dispatch }: LauncherDriver): void {
  dispatch(onboardingSkipped());
}

export function revokePermission({ phone }: LauncherDriver, name: PermissionName): void {
  phone.window.runInBackground(() => phone.permissions.setGranted(name, false));
}

export async function enableMonochrome({ dispatch }: LauncherDriver): Promise<void> {
  await dispatch(purchasePlan('lifetime'));
  dispatch(settingsChanged({ theme: 'monochrome' }));
}

/** Adds the sample widget `label` to the stack at `stackIndex`, or in a new stack. */
export async function addSampleWidget(driver: LauncherDriver, label: string, stackIndex?: number) {
  const stack = stackIndex === undefined ? undefined : selectStacks(driver.getState())[stackIndex];
  driver.phone.dialogs.queueAnswer('widgetPicker', label);
  await driver.dispatch(addWidget(stack?.id ?? null));
}

/** Sets the sample passkey, and hides the apps `appNames`. */
export async function hideApps(driver: LauncherDriver, appNames: readonly string[]): Promise<void> {
  await driver.dispatch(setPasskey(SAMPLE_PASSKEY));
  for (const name of appNames) await driver.dispatch(hidePackage(driver.getAppEntry(name)));
}

/** Allows the Music app, sets the lyrics server, and plays the first sample track at its first line. */
export function startMusicPlayback(
  { phone, dispatch }: LauncherDriver,
  lyricsServerUrl = LYRICS_SERVER_URL,
): void {
  const { packageName } = phone.apps.getApp('Music');
  dispatch(mediaAppToggled({ packageName, isAllowed: true }));
  dispatch(settingsChanged({ lyricsServerUrl }));
  phone.media.startPlayback('Music', { positionMs: FIRST_LYRIC_POSITION_MS });
}
