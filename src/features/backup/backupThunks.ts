import { i18n } from '../../i18n/i18n';
import type { Documents } from '../../services/Documents';
import { getErrorCode } from '../../services/ServiceError';
import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { selectAppEntries } from '../apps/appsSelectors';
import { routeOpened, selectIsRouteOpen } from '../navigation/navigationSlice';
import { selectToday } from '../system/systemSlice';
import { toastShown } from '../toast/toastSlice';
import { loadPasskeyState } from '../vault/vaultConfigThunks';
import { MAX_BACKUP_BYTES } from './backupSchema';
import { selectIsBackupBusy, stageEntered } from './backupSlice';
import { createBackup, serializeBackup } from './createBackup';
import { parseBackup } from './parseBackup';
import { planRestore } from './planRestore';

/** The user must be authorised: see `requestBackupOperation`. */
export const exportBackup =
  (): AsyncThunk =>
  async (dispatch, getState, { clock, documents, getAppVersion }) => {
    dispatch(stageEntered({ name: 'exporting' }));
    try {
      const text = serializeBackup(createBackup(getState(), getAppVersion(), clock.getNowMs()));
      const fileName = `ninekey-backup-${selectToday(getState())}.json`;
      if (await documents.saveJsonDocument(fileName, text)) {
        dispatch(toastShown({ message: i18n.t('backup.exported') }));
      }
    } catch (error) {
      logError('Exporting a backup', error);
      const isFull = getErrorCode(error) === 'STORAGE_FULL';
      dispatch(toastShown({ message: i18n.t(isFull ? 'storage.full' : 'backup.exportFailed') }));
    }
    dispatch(stageEntered({ name: 'idle' }));
  };

/** Resolves null when the user cancels. */
async function pickAndParseBackup(
  documents: Documents,
): Promise<ReturnType<typeof parseBackup> | null> {
  try {
    const document = await documents.pickDocument();
    if (!document) return null;
    const isTooLarge = (document.sizeBytes ?? 0) > MAX_BACKUP_BYTES;
    const text = isTooLarge ? null : await document.readText(MAX_BACKUP_BYTES);
    return text === null ? { problem: { reason: 'tooLarge' } } : parseBackup(text);
  } catch (error) {
    logError('Reading a backup', error);
    return { problem: { reason: 'unreadable' } };
  }
}

/** The user must be authorised: see `requestBackupOperation`. */
export const pickBackup =
  (): AsyncThunk =>
  async (dispatch, getState, { documents }) => {
    dispatch(stageEntered({ name: 'picking' }));
    const { backup, problem } = (await pickAndParseBackup(documents)) ?? {};
    if (backup) {
      const { summary } = planRestore(backup, selectAppEntries(getState()), []);
      dispatch(stageEntered({ name: 'review', backup, summary }));
    } else {
      dispatch(stageEntered(problem ? { name: 'invalid', problem } : { name: 'idle' }));
    }
  };

/** Asks for the passkey first, if one is set. */
export const requestBackupOperation =
  (type: 'exportBackup' | 'pickBackup'): AsyncThunk =>
  async (dispatch, getState, { database }) => {
    // An export would be an empty file that looks like a backup.
    if (!database.isOpen) {
      dispatch(toastShown({ message: i18n.t('backup.storageUnavailable') }));
      return;
    }
    const { status } = await dispatch(loadPasskeyState());
    // The user may have left, or tapped twice, while the passkey state was being read.
    if (!selectIsRouteOpen(getState(), 'backup') || selectIsBackupBusy(getState())) return;
    if (status !== 'unset') dispatch(routeOpened({ name: 'passkey', intent: { type } }));
    else await dispatch(type === 'exportBackup' ? exportBackup() : pickBackup());
  };
