import type { EffectScope } from '../../store/createEffectScope';
import type { RootState } from '../../store/types';
import { runDetached } from '../../utils/logError';
import { startTimer } from '../../utils/startTimer';
import { selectIsForeground } from '../system/systemSlice';
import { getLockoutRemainingMs, hasStoredLockout } from './lockout';
import { clearExpiredLockout, loadPasskeyState } from './vaultConfigThunks';
import { selectHasHiddenPackages, selectPasskeyState } from './vaultSlice';

/** Secure storage is unusable while the phone is locked, so only the foreground counts. */
const selectForegroundPasskeyState = (state: RootState) =>
  selectIsForeground(state) ? selectPasskeyState(state) : null;

/** Stores the end of a lockout. A reboot resets the monotonic clock, and would otherwise repeat it. */
export function startVault({ dispatch, getState, services, observeState }: EffectScope): void {
  observeState(selectForegroundPasskeyState, (passkey) => {
    // An earlier process may have left a lockout. With no hidden app, the start skips the keystore.
    if (passkey?.status === 'loading' && selectHasHiddenPackages(getState())) {
      void dispatch(loadPasskeyState());
    }
    if (passkey?.status !== 'set' || !hasStoredLockout(passkey)) return undefined;
    return startTimer(getLockoutRemainingMs(passkey, services.clock.getMonotonicTime()), () =>
      runDetached('Clearing the expired lockout', dispatch(clearExpiredLockout())),
    );
  });
}
