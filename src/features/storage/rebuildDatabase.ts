import { upsertRecord } from '../../database/records';
import type { SqlStatement } from '../../services/Database';
import { getErrorCode } from '../../services/ServiceError';
import type { AppThunk, RootState } from '../../store/types';
import { logError } from '../../utils/logError';
import { selectAppEntries } from '../apps/appsSelectors';
import { selectFolders } from '../folders/foldersSelectors';
import { selectPins, selectUsageById } from '../library/librarySelectors';
import { upsertUsage } from '../library/librarySql';
import { selectShortcuts } from '../shortcuts/shortcutsSelectors';
import { upsertTodo } from '../todos/todosSql';
import { selectHiddenKeys } from '../vault/vaultSlice';
import { selectStacks } from '../widgets/widgetsSelectors';
import { replaceWidgetStacks } from '../widgets/widgetsSql';
import { replaceLibrary } from './replaceLibrary';
import { storageIssueDetected } from './storageSlice';

function insertContent(state: RootState): SqlStatement[] {
  const hiddenKeys = selectHiddenKeys(state);
  return [
    ...replaceLibrary({
      apps: selectAppEntries(state),
      shortcuts: selectShortcuts(state),
      folders: selectFolders(state),
      pins: selectPins(state),
    }),
    ...Object.entries(selectUsageById(state)).map(([id, usage]) => upsertUsage(id, usage)),
    ...state.todos.map(upsertTodo),
    ...replaceWidgetStacks(selectStacks(state)),
    ...(hiddenKeys ? [upsertRecord('hiddenPackages', hiddenKeys)] : []),
  ];
}

/**
 * If `writeError` reports corruption, writes the store's content to a new file. A page that no read
 * at start touches, such as an index's, would otherwise fail every save, in every later process too.
 */
export const rebuildCorruptDatabase =
  (writeError: unknown): AppThunk =>
  (dispatch, getState, { database, writeQueue }) => {
    if (getErrorCode(writeError) !== 'DATA_CORRUPT') return;
    void writeQueue.run(async () => {
      // With no connection the store was never loaded, so its content must not replace the file.
      if (!database.isOpen) return;
      try {
        await database.replaceFile();
        await database.executeWithRetry(insertContent(getState()));
      } catch (error) {
        logError('Rebuilding the database', error);
        dispatch(storageIssueDetected(database.isOpen ? 'writeFailed' : 'databaseUnavailable'));
      }
    });
  };
