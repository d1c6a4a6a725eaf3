import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { getLockoutRemainingMs, NO_FAILURES } from './lockout';
import { HASH_ITERATION_COUNT, readVaultConfig } from './vaultConfig';
import { saveVaultConfig } from './vaultConfigThunks';
import { selectBiometricsAllowed } from './vaultSlice';

/** Sets the first passkey, or replaces it from inside the vault. Resolves false if saving fails. */
export const setPasskey =
  (passkey: string): AsyncThunk<boolean> =>
  async (dispatch, getState, { security, writeQueue }) => {
    try {
      const salt = await security.createSalt();
      const config = {
        passkeyHash: await security.derivePasskeyHash(passkey, salt, HASH_ITERATION_COUNT),
        salt,
        iterationCount: HASH_ITERATION_COUNT,
        biometricsAllowed: selectBiometricsAllowed(getState()),
        ...NO_FAILURES,
      };
      await writeQueue.run(() => dispatch(saveVaultConfig(config)));
      return true;
    } catch (error) {
      logError('Saving the passkey', error);
      return false;
    }
  };

export type PasskeyCheck = 'correct' | 'incorrect' | 'lockedOut' | 'failed';

const verifyAndRecordAttempt =
  (passkey: string): AsyncThunk<PasskeyCheck> =>
  async (dispatch, _getState, { clock, secureStorage, security }) => {
    const config = await readVaultConfig(secureStorage);
    if (!config) return 'failed';
    if (getLockoutRemainingMs(config, clock.getMonotonicTime()) > 0) return 'lockedOut';

    const hash = await security.derivePasskeyHash(passkey, config.salt, config.iterationCount);
    const isCorrect = hash === config.passkeyHash;
    const failures = {
      failedAttempts: config.failedAttempts + 1,
      lastFailureAt: clock.getMonotonicTime(),
    };
    // Either outcome needs this write, so a full disk or a killed process gives no free guess.
    const nextConfig = { ...config, ...(isCorrect ? NO_FAILURES : failures) };
    await dispatch(saveVaultConfig(nextConfig));
    return isCorrect ? 'correct' : 'incorrect';
  };

export const checkPasskey =
  (passkey: string): AsyncThunk<PasskeyCheck> =>
  async (dispatch, _getState, { writeQueue }) => {
    try {
      return await writeQueue.run(() => dispatch(verifyAndRecordAttempt(passkey)));
    } catch (error) {
      logError('Checking the passkey', error);
      return 'failed';
    }
  };
