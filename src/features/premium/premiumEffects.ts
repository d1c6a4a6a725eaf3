import type { EffectScope } from '../../store/createEffectScope';
import { selectIsForeground } from '../system/systemSlice';
import { isCheckDue } from './entitlement';
import { selectEntitlement } from './entitlementSlice';
import { checkEntitlement } from './premiumThunks';

export function startPremium(scope: EffectScope): void {
  const { dispatch, getState, services, observe, addCleanup } = scope;
  observe(selectIsForeground, (isForeground) => {
    if (isForeground && isCheckDue(selectEntitlement(getState()), services.clock.getNowMs())) {
      void dispatch(checkEntitlement());
    }
  });
  addCleanup(services.billing.subscribe(() => void dispatch(checkEntitlement())));
}
