import { hidePackage } from '../../src/features/vault/hiddenKeysThunks';
import { checkPasskey, setPasskey } from '../../src/features/vault/passkeyThunks';
import type { LauncherDriver } from '../launcherDriver';
import { fromLivedIn } from './defineScenario';
import { SAMPLE_PASSKEY } from './samplePasskey';
import type { Scenarios } from './ScenarioContext';

const HIDDEN_APP_NAMES = ['Dating', 'Diary', 'Social'];
const LOCKOUT_FAILURE_COUNT = 5;
const PASSKEY_ROUTE = { name: 'passkey', intent: { type: 'openVault' } } as const;

export async function setUpVault({ dispatch, getAppEntry }: LauncherDriver): Promise<void> {
  await dispatch(setPasskey(SAMPLE_PASSKEY));
  for (const name of HIDDEN_APP_NAMES) await dispatch(hidePackage(getAppEntry(name)));
}

async function triggerLockout({ dispatch }: LauncherDriver): Promise<void> {
  for (let attempt = 0; attempt < LOCKOUT_FAILURE_COUNT; attempt++) {
    await dispatch(checkPasskey('1111'));
  }
}

export const VAULT_SCENARIOS: Scenarios = {
  vault: fromLivedIn(setUpVault, { name: 'vault' }),
  'vault-passkey': fromLivedIn(setUpVault, PASSKEY_ROUTE),
  'vault-lockout': fromLivedIn(setUpVault, triggerLockout, PASSKEY_ROUTE),
};
