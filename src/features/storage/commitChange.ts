import type { UnknownAction } from '@reduxjs/toolkit';

import { i18n } from '../../i18n/i18n';
import type { SqlStatement } from '../../services/Database';
import { getErrorCode } from '../../services/ServiceError';
import type { AppThunk, AsyncThunk, RootState } from '../../store/types';
import { logError } from '../../utils/logError';
import { toastShown } from '../toast/toastSlice';
import { rebuildCorruptDatabase } from './rebuildDatabase';
import { storageIssueDetected } from './storageSlice';

/** The same change, for the database and for the store. */
export interface Change {
  statements: SqlStatement[];
  action: UnknownAction;
}

/** Called when earlier writes have finished. Returns null if the change no longer applies. */
type ChangeFactory = (state: RootState) => Change | null;

export const reportSaveFailure =
  (error: unknown): AppThunk =>
  (dispatch) => {
    logError('Saving', error);
    const isFull = getErrorCode(error) === 'STORAGE_FULL';
    dispatch(toastShown({ message: i18n.t(isFull ? 'storage.full' : 'storage.saveFailed') }));
    dispatch(rebuildCorruptDatabase(error));
  };

/** A user's edit: it shows only once it is stored. Resolves false, with a toast, if saving fails. */
export const commitChange =
  (createChange: ChangeFactory): AsyncThunk<boolean> =>
  (dispatch, getState, { database, writeQueue }) =>
    writeQueue.run(async () => {
      const change = createChange(getState());
      if (!change) return true;
      try {
        await database.executeTransaction(change.statements);
      } catch (error) {
        dispatch(reportSaveFailure(error));
        return false;
      }
      dispatch(change.action);
      return true;
    });

/** A change that has happened whether or not it can be stored, such as an install or a launch. */
export const recordChange =
  (createChange: ChangeFactory): AsyncThunk =>
  (dispatch, getState, { database, writeQueue }) =>
    writeQueue.run(async () => {
      const change = createChange(getState());
      if (!change) return;
      dispatch(change.action);
      try {
        await database.executeWithRetry(change.statements);
      } catch (error) {
        logError('Recording a change', error);
        if (database.isOpen) dispatch(storageIssueDetected('writeFailed'));
        dispatch(rebuildCorruptDatabase(error));
      }
    });
