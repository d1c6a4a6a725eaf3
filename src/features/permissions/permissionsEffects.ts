import type { EffectScope } from '../../store/createEffectScope';
import { selectIsForeground } from '../system/systemSlice';
import { refreshPermissions } from './permissionsThunks';

export function startPermissions({ dispatch, observeState }: EffectScope): void {
  // Android reports no change of a grant, and each is changed outside the launcher.
  observeState(selectIsForeground, (isForeground) => {
    if (isForeground) void dispatch(refreshPermissions());
  });
}
