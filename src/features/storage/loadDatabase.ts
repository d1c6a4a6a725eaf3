import type { AppDatabase } from '../../database/AppDatabase';
import { getErrorCode } from '../../services/ServiceError';
import { databaseLoaded, type DatabaseContent } from '../../store/events';
import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { readApps } from '../apps/appsSql';
import { readFolders } from '../folders/foldersSql';
import { readPins, readUsage } from '../library/librarySql';
import { readShortcuts } from '../shortcuts/shortcutsSql';
import { readTodos } from '../todos/todosSql';
import { readWidgetStacks } from '../widgets/widgetsSql';
import { storageIssueDetected } from './storageSlice';

async function readContent(database: AppDatabase): Promise<DatabaseContent> {
  const [apps, shortcuts, folders, pins, usageById, todos, widgetStacks] = await Promise.all([
    readApps(database),
    readShortcuts(database),
    readFolders(database),
    readPins(database),
    readUsage(database),
    readTodos(database),
    readWidgetStacks(database),
  ]);
  return { apps, shortcuts, folders, pins, usageById, todos, widgetStacks };
}

/** Never rejects: without a database the launcher still lists and opens apps. */
export const loadDatabase =
  (): AsyncThunk =>
  async (dispatch, _getState, { database }) => {
    const replaceCorruptFile = async (error: unknown) => {
      if (getErrorCode(error) !== 'DATA_CORRUPT') throw error;
      dispatch(storageIssueDetected('databaseDamaged'));
      await database.replaceFile();
      return readContent(database);
    };

    try {
      const reading = database.open().then(() => readContent(database));
      dispatch(databaseLoaded(await reading.catch(replaceCorruptFile)));
    } catch (error) {
      logError('Loading the database', error);
      database.disconnect();
      dispatch(storageIssueDetected('databaseUnavailable'));
    }
  };
