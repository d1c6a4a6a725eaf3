import { i18n } from '../../i18n/i18n';
import type { AsyncThunk } from '../../store/types';
import { logError, runDetached } from '../../utils/logError';
import { routeClosed } from '../navigation/navigationSlice';
import { toastShown } from '../toast/toastSlice';
import { showToastOnFailure } from '../toast/toastThunks';
import { unhideAllPackages } from './hiddenKeysThunks';
import { VAULT_CONFIG_KEY } from './vaultConfig';
import { passkeyStateChanged } from './vaultSlice';

/** Resolves true if the user passed the phone's screen lock, or if the phone has none. */
const confirmDeviceOwner =
  (): AsyncThunk<boolean> =>
  async (dispatch, _getState, { security }) => {
    try {
      return (await security.confirmScreenLock(i18n.t('vault.reset.promptTitle'))) !== 'cancelled';
    } catch (error) {
      logError('Confirming the screen lock', error);
      dispatch(toastShown({ message: i18n.t('vault.reset.failed') }));
      return false;
    }
  };

/** Unhides every app and clears the passkey, after the phone's own screen lock if it has one. */
export const resetVault =
  (): AsyncThunk =>
  async (dispatch, _getState, { secureStorage, writeQueue }) => {
    if (!(await dispatch(confirmDeviceOwner()))) return;
    // In this order, so that an interruption never leaves hidden apps with no passkey.
    if (!(await dispatch(unhideAllPackages()))) return;
    const removal = writeQueue.run(() => secureStorage.removeItem(VAULT_CONFIG_KEY));
    if (!(await dispatch(showToastOnFailure(removal, i18n.t('vault.reset.passkeyKept'))))) return;
    // A leftover sentinel unlocks nothing: it is read only while `biometricsAllowed` is stored.
    runDetached('Removing the biometric sentinel', secureStorage.removeBiometricSentinel());

    // An open vault would allow hiding an app with no passkey.
    dispatch(routeClosed('vault'));
    dispatch(routeClosed('passkey'));
    dispatch(passkeyStateChanged({ status: 'unset' }));
    dispatch(toastShown({ message: i18n.t('vault.reset.done') }));
  };
