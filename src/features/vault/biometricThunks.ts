import { i18n } from '../../i18n/i18n';
import type { BiometricPrompt } from '../../services/SecureStorage';
import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { toastShown } from '../toast/toastSlice';
import { showToastOnFailure } from '../toast/toastThunks';
import { getLockoutRemainingMs, NO_FAILURES } from './lockout';
import { updateVaultConfig } from './vaultConfigThunks';
import { biometryChecked, selectPasskeyState } from './vaultSlice';

function createPrompt(title: string): BiometricPrompt {
  return { title, cancelLabel: i18n.t('common.cancel') };
}

export const checkBiometry =
  (): AsyncThunk =>
  async (dispatch, _getState, { secureStorage }) => {
    try {
      dispatch(biometryChecked(await secureStorage.isBiometryAvailable()));
    } catch (error) {
      logError('Checking biometrics', error);
    }
  };

/** Resolves true only if the user passed a biometric prompt. The passkey state must be loaded. */
export const unlockWithBiometrics =
  (): AsyncThunk<boolean> =>
  async (dispatch, getState, { clock, secureStorage }) => {
    const passkey = selectPasskeyState(getState());
    if (passkey.status !== 'set' || !passkey.biometricsAllowed) return false;
    if (getLockoutRemainingMs(passkey, clock.getMonotonicTime()) > 0) return false;

    try {
      const prompt = createPrompt(i18n.t('vault.biometrics.unlockPrompt'));
      const access = await secureStorage.readBiometricSentinel(prompt);
      if (access.status === 'cancelled') return false;
      if (access.status === 'completed' && access.isBiometryEnforced) {
        if (passkey.failedAttempts > 0) await dispatch(updateVaultConfig(NO_FAILURES));
        return true;
      }
      // The sentinel is gone or unprotected, so it proves nothing until it is written again.
      await dispatch(updateVaultConfig({ biometricsAllowed: false }));
    } catch (error) {
      logError('Unlocking with biometrics', error);
    }
    dispatch(toastShown({ message: i18n.t('vault.biometrics.unlockFailed') }));
    return false;
  };

const enableBiometrics =
  (): AsyncThunk =>
  async (dispatch, _getState, { secureStorage }) => {
    const prompt = createPrompt(i18n.t('vault.biometrics.enablePrompt'));
    const access = await secureStorage.writeBiometricSentinel(prompt);
    if (access.status === 'cancelled') return;
    if (access.status === 'missing' || !access.isBiometryEnforced) {
      await secureStorage.removeBiometricSentinel();
      throw new Error('The keystore did not enforce biometrics for the sentinel');
    }
    await dispatch(updateVaultConfig({ biometricsAllowed: true }));
  };

const disableBiometrics =
  (): AsyncThunk =>
  async (dispatch, _getState, { secureStorage }) => {
    await dispatch(updateVaultConfig({ biometricsAllowed: false }));
    await secureStorage.removeBiometricSentinel();
  };

/** Only for a user who has just passed or chosen the passkey. */
export const setBiometricsAllowed =
  (isAllowed: boolean): AsyncThunk =>
  async (dispatch) => {
    const change = dispatch(isAllowed ? enableBiometrics() : disableBiometrics());
    await dispatch(showToastOnFailure(change, i18n.t('vault.biometrics.changeFailed')));
  };
