import type { EffectScope } from '../../store/createEffectScope';
import { TaskQueue } from '../../utils/TaskQueue';
import { selectIsForeground } from '../system/systemSlice';
import { selectScanStatus } from './appsSelectors';
import { applyPackageEvent, scanApps } from './catalogThunks';

/** Resolves when the first scan is done. */
export function startAppCatalog(scope: EffectScope): Promise<void> {
  const { dispatch, getState, services, observeState, addCleanup } = scope;
  // In order, so that a slow scan cannot overwrite the result of a later event.
  const catalogQueue = new TaskQueue();
  const enqueueScan = () => catalogQueue.run(() => dispatch(scanApps()));

  addCleanup(
    services.appCatalog.subscribe(
      (event) => void catalogQueue.run(() => dispatch(applyPackageEvent(event))),
    ),
  );
  observeState(selectIsForeground, (isForeground) => {
    if (isForeground && selectScanStatus(getState()) === 'failed') void enqueueScan();
  });
  return enqueueScan();
}
