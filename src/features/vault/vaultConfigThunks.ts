import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { getLockoutRemainingMs, hasStoredLockout } from './lockout';
import { readVaultConfig, VAULT_CONFIG_KEY, type VaultConfig } from './vaultConfig';
import { passkeyStateChanged, selectHasHiddenPackages, type PasskeyState } from './vaultSlice';

function toPasskeyState({
  biometricsAllowed,
  failedAttempts,
  lastFailureAt,
}: VaultConfig): PasskeyState {
  return { status: 'set', biometricsAllowed, failedAttempts, lastFailureAt };
}

export const loadPasskeyState =
  (): AsyncThunk<PasskeyState> =>
  async (dispatch, getState, { secureStorage, writeQueue }) => {
    let passkeyState: PasskeyState = { status: 'unreadable' };
    try {
      const config = await writeQueue.run(() => readVaultConfig(secureStorage));
      if (config) passkeyState = toPasskeyState(config);
      // With apps hidden, a missing passkey was lost. Offering to set one would open the vault to anyone.
      else if (!selectHasHiddenPackages(getState())) passkeyState = { status: 'unset' };
    } catch (error) {
      logError('Reading the vault configuration', error);
    }
    dispatch(passkeyStateChanged(passkeyState));
    return passkeyState;
  };

/** Call it inside `writeQueue`. */
export const saveVaultConfig =
  (config: VaultConfig): AsyncThunk =>
  async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.setItem(VAULT_CONFIG_KEY, JSON.stringify(config));
    dispatch(passkeyStateChanged(toPasskeyState(config)));
  };

/** Changes fields of the stored configuration. Does nothing when no passkey is set. */
export const updateVaultConfig =
  (fields: Partial<VaultConfig>): AsyncThunk =>
  (dispatch, _getState, { secureStorage, writeQueue }) =>
    writeQueue.run(async () => {
      const config = await readVaultConfig(secureStorage);
      if (config) await dispatch(saveVaultConfig({ ...config, ...fields }));
    });

/** Keeps `failedAttempts`, so that the next failure still doubles the lockout. */
export const clearExpiredLockout =
  (): AsyncThunk =>
  (dispatch, _getState, { clock, secureStorage, writeQueue }) =>
    writeQueue.run(async () => {
      const config = await readVaultConfig(secureStorage);
      if (!config || !hasStoredLockout(config)) return;
      if (getLockoutRemainingMs(config, clock.getMonotonicTime()) > 0) return;
      await dispatch(saveVaultConfig({ ...config, lastFailureAt: null }));
    });
