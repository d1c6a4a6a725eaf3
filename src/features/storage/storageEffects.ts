import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import { PERSISTED_SLICE_NAMES } from '../../store/persistedState';
import type { AppThunk, AsyncThunk, RootState } from '../../store/types';
import { runDetached } from '../../utils/logError';
import { selectAppEntries } from '../apps/appsSelectors';
import { finishPendingRestore } from '../backup/restoreThunks';
import { onboardingSkipped, selectIsOnboarding } from '../onboarding/onboardingSlice';
import { selectIsForeground } from '../system/systemSlice';
import { failedWritesRetried, storageIssueDetected } from './storageSlice';

const selectPersistedSlices = createAppSelector(
  PERSISTED_SLICE_NAMES.map((name) => (state: RootState) => state[name]),
  (...slices) => slices,
);

/** Android deletes a corrupt key-value file. Only the stored apps tell that from a first run. */
const detectLostSettings = (): AppThunk => (dispatch, getState) => {
  if (!getState().storage.wereSettingsMissing || selectAppEntries(getState()).length === 0) return;
  dispatch(onboardingSkipped());
  dispatch(storageIssueDetected('settingsLost'));
};

/** A kill while a corrupt database is being replaced leaves an empty one beside intact settings. */
const detectLostDatabase =
  (): AppThunk =>
  (dispatch, getState, { database }) => {
    const state = getState();
    const wasSetUp = !state.storage.wereSettingsMissing && !selectIsOnboarding(state);
    if (wasSetUp && database.isOpen && selectAppEntries(state).length === 0) {
      dispatch(storageIssueDetected('databaseDamaged'));
    }
  };

const retryFailedWrites =
  (): AsyncThunk =>
  async (dispatch, _getState, { database, flushPersistedState, writeQueue }) => {
    await writeQueue.run(async () => {
      await database.retryDeferredStatements();
      if (await flushPersistedState()) dispatch(failedWritesRetried());
    });
    await dispatch(finishPendingRestore());
  };

export function startPersistence({
  dispatch,
  getState,
  services,
  observeState,
}: EffectScope): void {
  dispatch(detectLostSettings());
  dispatch(detectLostDatabase());
  // redux-persist writes from a timer, and Android suspends timers while the launcher is paused.
  observeState(selectPersistedSlices, () => void services.flushPersistedState());
  // Space is freed in other apps, so a return to the launcher is the time to retry.
  observeState(selectIsForeground, (isForeground) => {
    if (isForeground && getState().storage.hasFailedWrite) {
      runDetached('Retrying failed writes', dispatch(retryFailedWrites()));
    }
  });
}
