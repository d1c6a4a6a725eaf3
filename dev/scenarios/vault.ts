import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { setBiometricsAllowed } from '../../src/features/vault/biometricThunks';
import { HIDDEN_KEYS_MIRROR_KEY } from '../../src/features/vault/hiddenKeysThunks';
import { ATTEMPTS_BEFORE_LOCKOUT } from '../../src/features/vault/lockout';
import { checkPasskey, setPasskey } from '../../src/features/vault/passkeyThunks';
import type { LauncherDriver } from '../launcherDriver';
import { hideApps } from './baseStates';
import { fromFreshInstall, fromSampleData } from './defineScenario';
import { INCORRECT_PASSKEY, SAMPLE_PASSKEY } from './samplePasskey';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

const HIDDEN_APP_NAMES = ['Dating', 'Diary', 'Social'];
const PASSKEY_ROUTE = { name: 'passkey', intent: { type: 'openVault' } } as const;

function setSamplePasskey({ dispatch }: LauncherDriver) {
  return dispatch(setPasskey(SAMPLE_PASSKEY));
}

const setUpVault = (driver: LauncherDriver) => hideApps(driver, HIDDEN_APP_NAMES);

async function enableBiometrics({ phone, dispatch }: LauncherDriver): Promise<void> {
  phone.dialogs.queueAnswer('biometricPrompt', 'confirm');
  await dispatch(setBiometricsAllowed(true));
}

async function triggerLockout({ dispatch }: LauncherDriver): Promise<void> {
  for (let attempt = 0; attempt < ATTEMPTS_BEFORE_LOCKOUT; attempt++) {
    await dispatch(checkPasskey(INCORRECT_PASSKEY));
  }
}

/** A step that waits for the screen titled `title`, then types `passkey` and OK. */
function submitPasskey(title: string, passkey: string) {
  return async ({ submitHardwareDigits, waitForText }: ScenarioContext) => {
    await waitForText(title);
    // The screen subscribes to the keys in an effect, after the frame that shows the title.
    await new Promise(requestAnimationFrame);
    submitHardwareDigits(passkey);
  };
}

async function destroyHiddenSetCopies({ phone, restartProcess }: ScenarioContext): Promise<void> {
  phone.keyValueStorage.setValue(HIDDEN_KEYS_MIRROR_KEY, '[');
  await phone.database.runStatement("DELETE FROM records WHERE key = 'hiddenPackages'");
  await restartProcess();
}

export const VAULT_SCENARIOS: Scenarios = {
  vault: fromSampleData(setUpVault, { name: 'vault' }),
  'vault-empty': fromFreshInstall(
    setSamplePasskey,
    ({ phone }) => phone.secureStorage.setBiometryMode('unavailable'),
    ({ dispatch }) => dispatch(settingsChanged({ hasSeenVaultNotice: true })),
    { name: 'vault' },
  ),
  'vault-picker': fromFreshInstall(
    setUpVault,
    { name: 'vault' },
    { name: 'vaultAppPicker' },
    ({ fillInput }) => fillInput('Find an app', 'di'),
  ),
  'vault-setup': fromFreshInstall(PASSKEY_ROUTE),
  'vault-setup-failed': fromFreshInstall(
    ({ phone }) => phone.faults.failNextCall('secureStorage.setItem'),
    PASSKEY_ROUTE,
    submitPasskey('Choose a passkey', SAMPLE_PASSKEY),
    submitPasskey('Enter it again', SAMPLE_PASSKEY),
    ({ waitForText }) => waitForText("Couldn't save"),
  ),
  'vault-loading': fromFreshInstall(
    ({ phone }) => void phone.faults.suspendCalls('secureStorage.getItem'),
    PASSKEY_ROUTE,
  ),
  'vault-passkey': fromSampleData(setUpVault, PASSKEY_ROUTE),
  'vault-passkey-incorrect': fromFreshInstall(
    setUpVault,
    enableBiometrics,
    ({ phone }) => phone.dialogs.queueAnswer('biometricPrompt', null),
    PASSKEY_ROUTE,
    submitPasskey('Enter your passkey', INCORRECT_PASSKEY),
    ({ waitForText }) => waitForText('Wrong passkey'),
  ),
  'vault-lockout': fromSampleData(setUpVault, triggerLockout, PASSKEY_ROUTE),
  'vault-reset': fromFreshInstall(setUpVault, PASSKEY_ROUTE, { name: 'resetVault' }),
  'vault-unreadable': fromFreshInstall(
    setUpVault,
    ({ phone }) => phone.disk.setUnreadable('secureStorage', true),
    PASSKEY_ROUTE,
  ),
  'vault-list-lost': fromFreshInstall(
    setUpVault,
    ({ flushPersistedState }) => flushPersistedState(),
    destroyHiddenSetCopies,
  ),
};
