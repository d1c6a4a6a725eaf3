import type { EffectScope } from '../../store/createEffectScope';
import { selectIsForeground } from '../system/systemSlice';
import { refreshPermissions } from './permissionsThunks';

export function startPermissions({ dispatch, observe }: EffectScope): void {
  // Android reports no change of a grant, and each is changed outside the launcher.
  observe(selectIsForeground, (isForeground) => {
    if (isForeground) void dispatch(refreshPermissions());
  });
}
