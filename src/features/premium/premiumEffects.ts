import type { EffectScope } from '../../store/createEffectScope';
import type { RootState } from '../../store/types';
import { selectIsForeground, selectNowMs } from '../system/systemSlice';
import { isCheckDue } from './entitlement';
import { selectEntitlement } from './entitlementSlice';
import { selectPaywall } from './paywallSlice';
import { checkEntitlement } from './premiumThunks';

/** Changes on resume and then each minute, since a desk clock can stay in the foreground for days. */
const selectForegroundNowMs = (state: RootState) =>
  selectIsForeground(state) ? selectNowMs(state) : null;

export function startPremium({
  dispatch,
  getState,
  services,
  observeState,
  addCleanup,
}: EffectScope) {
  // A payment is completed outside the launcher, so each resume may find it settled.
  observeState(selectIsForeground, (isForeground) => {
    if (isForeground && selectEntitlement(getState()).unsettledPurchase) {
      void dispatch(checkEntitlement());
    }
  });
  observeState(selectForegroundNowMs, (nowMs) => {
    const attemptedAt = selectPaywall(getState()).latestCheck?.startedAt ?? null;
    if (nowMs !== null && isCheckDue(selectEntitlement(getState()), attemptedAt, nowMs)) {
      void dispatch(checkEntitlement());
    }
  });
  addCleanup(services.billing.subscribe(() => void dispatch(checkEntitlement())));
}
