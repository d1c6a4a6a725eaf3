import { z } from 'zod';

import { deleteRecord, readRecord, upsertRecord } from '../../database/records';
import { libraryRestored, settingsRestored, type RestoredSettings } from '../../store/events';
import type { AsyncThunk, RootState } from '../../store/types';
import { logError } from '../../utils/logError';
import { selectAppEntries } from '../apps/appsSelectors';
import { routeOpened } from '../navigation/navigationSlice';
import { pomodoroSettingsSchema } from '../pomodoro/pomodoroSchemas';
import { selectStoredSettings } from '../settings/settingsSelectors';
import { commitChange, type Change } from '../storage/commitChange';
import { replaceLibrary } from '../storage/replaceLibrary';
import { storageIssueDetected } from '../storage/storageSlice';
import { checkBiometry } from '../vault/biometricThunks';
import { writeMirror } from '../vault/hiddenKeysThunks';
import {
  selectHiddenKeys,
  selectIsBiometryAvailable,
  selectPasskeyState,
} from '../vault/vaultSlice';
import { portableSettingsSchema, type Backup } from './backupSchema';
import { selectBackupStage, stageEntered } from './backupSlice';
import { planRestore } from './planRestore';

// A restore commits in one SQLite transaction, which includes the new settings as a pending record.
// `finishPendingRestore` then copies them to the key-value storage, at once or at the next start.

const pendingRestoreSchema = z.object({
  restoreId: z.string(),
  settings: portableSettingsSchema,
  pomodoroSettings: pomodoroSettingsSchema,
});

function createRestoreChange(state: RootState, backup: Backup, pending: RestoredSettings): Change {
  const { library, hiddenKeys } = planRestore(
    backup,
    selectAppEntries(state),
    selectHiddenKeys(state) ?? [],
  );
  return {
    statements: [
      ...replaceLibrary(library),
      upsertRecord('hiddenPackages', hiddenKeys),
      upsertRecord('pendingRestore', pending),
    ],
    action: libraryRestored({ ...library, hiddenKeys }),
  };
}

const copyToKeyValueStorage =
  (pending: RestoredSettings): AsyncThunk =>
  async (dispatch, getState, { database, flushPersistedState, keyValueStorage, writeQueue }) => {
    // The record outlives a failed deletion, and must not undo settings that were changed since.
    if (selectStoredSettings(getState()).appliedRestoreId !== pending.restoreId) {
      dispatch(settingsRestored(pending));
    }
    try {
      await writeQueue.run(async () => {
        const hiddenKeys = selectHiddenKeys(getState());
        if (hiddenKeys) await writeMirror(keyValueStorage, hiddenKeys);
        if (await flushPersistedState()) {
          await database.executeTransaction([deleteRecord('pendingRestore')]);
        }
      });
    } catch (error) {
      logError('Finishing a restore', error);
      dispatch(storageIssueDetected('writeFailed'));
    }
  };

/** Completes a restore that a failed write or a process death interrupted after its commit. */
export const finishPendingRestore =
  (): AsyncThunk =>
  async (dispatch, _getState, { database }) => {
    if (!database.isOpen) return;
    try {
      const text = await readRecord(database, 'pendingRestore');
      if (text) await dispatch(copyToKeyValueStorage(pendingRestoreSchema.parse(JSON.parse(text))));
    } catch (error) {
      logError('Reading the pending restore', error);
    }
  };

/** Restores the backup under review. If it hides apps, a passkey must be set. Resolves true on success. */
export const applyBackup =
  (): AsyncThunk<boolean> =>
  async (dispatch, getState, { security }) => {
    const stage = selectBackupStage(getState());
    if (stage.name !== 'review') return false;
    const { backup, summary } = stage;
    const { settings, pomodoroSettings } = backup;
    const pending = { restoreId: security.createUuid(), settings, pomodoroSettings };

    dispatch(stageEntered({ name: 'restoring' }));
    const isCommitted = await dispatch(
      commitChange((state) => createRestoreChange(state, backup, pending)),
    );
    if (isCommitted) await dispatch(copyToKeyValueStorage(pending));
    dispatch(stageEntered(isCommitted ? { name: 'restored', summary } : stage));
    return isCommitted;
  };

/** For the passkey screen, once the user has chosen the passkey that the backup's hidden apps need. */
export const applyBackupWithNewPasskey = (): AsyncThunk => async (dispatch, getState) => {
  const stage = selectBackupStage(getState());
  const isBiometricsRequested =
    stage.name === 'review' && stage.backup.vaultConfig.biometricsAllowed;
  if (!(await dispatch(applyBackup())) || !isBiometricsRequested) return;

  await dispatch(checkBiometry());
  if (selectIsBiometryAvailable(getState())) dispatch(routeOpened({ name: 'offerBiometrics' }));
};

export const confirmRestore = (): AsyncThunk => async (dispatch, getState) => {
  const stage = selectBackupStage(getState());
  const hasHiddenApps = stage.name === 'review' && stage.backup.hiddenPackages.length > 0;
  if (hasHiddenApps && selectPasskeyState(getState()).status !== 'set') {
    dispatch(routeOpened({ name: 'passkey', intent: { type: 'applyBackup' } }));
  } else {
    await dispatch(applyBackup());
  }
};
