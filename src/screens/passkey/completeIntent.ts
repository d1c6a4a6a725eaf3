import { exportBackup, pickBackup } from '../../features/backup/backupThunks';
import { applyBackupWithNewPasskey } from '../../features/backup/restoreThunks';
import {
  routeClosed,
  routeReplaced,
  selectIsRouteOpen,
} from '../../features/navigation/navigationSlice';
import type { PasskeyIntent } from '../../features/navigation/routes';
import { toastShown } from '../../features/toast/toastSlice';
import { hideApp, recoverLostHiddenSet } from '../../features/vault/vaultThunks';
import { i18n } from '../../i18n/i18n';
import type { AsyncThunk } from '../../store/types';

/** Leaves the passkey screen and does what the user came for. */
export const completeIntent =
  (intent: PasskeyIntent): AsyncThunk =>
  async (dispatch, getState) => {
    await dispatch(recoverLostHiddenSet());
    // The user may have pressed Back or Home while the hash was being computed. The app to hide is
    // hidden even then, since the user has no reason to look for it again.
    if (intent.type !== 'hideApp' && !selectIsRouteOpen(getState(), 'passkey')) return;

    if (intent.type === 'openVault') {
      dispatch(routeClosed('resetVault'));
      // One action, so that FLAG_SECURE is not cleared between the two screens.
      dispatch(routeReplaced({ name: 'vault' }));
      return;
    }

    dispatch(routeClosed('passkey'));
    switch (intent.type) {
      case 'changePasskey':
        dispatch(toastShown({ message: i18n.t('vault.passkeyChanged') }));
        return;
      case 'hideApp':
        return dispatch(hideApp(intent.appId));
      case 'exportBackup':
        return dispatch(exportBackup());
      case 'pickBackup':
        return dispatch(pickBackup());
      case 'applyBackup':
        return dispatch(applyBackupWithNewPasskey());
    }
  };
