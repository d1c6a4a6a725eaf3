import type { PersistConfig } from 'redux-persist';

import type { StorageIssue } from '../features/storage/storageSlice';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { ServiceError } from '../services/ServiceError';
import { logError } from '../utils/logError';
import { parsePersistedState, PERSISTED_SLICE_NAMES } from './persistedState';
import type { RootState } from './types';

export const PERSISTED_STATE_KEY = 'persistedState';
export const DAMAGED_STATE_KEY = 'persistedState.damaged';

/** The redux-persist configuration, with validation on load and a report of each failure. */
export function createPersistence(
  storage: KeyValueStorage,
  reportIssue: (issue: StorageIssue) => void,
) {
  // Until the stored text has been read, a write would replace the user's settings with defaults.
  let isWritable = false;
  let isLastWriteSuccessful = true;

  const readState = async () => {
    try {
      const text = await storage.getItem(PERSISTED_STATE_KEY);
      const { state, isDamaged } = parsePersistedState(text ?? '{}');
      if (text !== null && isDamaged) {
        reportIssue('settingsDamaged');
        await storage
          .setItem(DAMAGED_STATE_KEY, text)
          .catch((error: unknown) => logError('Preserving damaged settings', error));
      }
      isWritable = true;
      return { ...state, _persist: { version: 1, rehydrated: false } };
    } catch (error) {
      logError('Reading settings', error);
      reportIssue('settingsUnreadable');
      return undefined;
    }
  };

  const writeState = async (key: string, text: string) => {
    try {
      if (!isWritable) throw new ServiceError('UNAVAILABLE', 'The stored state was not read');
      await storage.setItem(key, text);
      isLastWriteSuccessful = true;
    } catch (error) {
      logError('Writing settings', error);
      isLastWriteSuccessful = false;
      if (isWritable) reportIssue('writeFailed');
    }
  };

  const config: PersistConfig<RootState> = {
    key: PERSISTED_STATE_KEY,
    keyPrefix: '',
    version: 1,
    whitelist: PERSISTED_SLICE_NAMES,
    // The default timeout would start from defaults after a slow read, and then store them.
    timeout: 0,
    getStoredState: readState,
    storage: {
      getItem: (key: string) => storage.getItem(key),
      removeItem: (key: string) => storage.removeItem(key),
      setItem: writeState,
    },
  };

  return { config, isLastWriteSuccessful: () => isLastWriteSuccessful };
}
