import type { UnknownAction } from '@reduxjs/toolkit';
import type { PersistConfig } from 'redux-persist';

import { missingSettingsDetected, storageIssueDetected } from '../features/storage/storageSlice';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { logError } from '../utils/logError';
import { TaskQueue } from '../utils/TaskQueue';
import { parsePersistedState, type PersistedState } from './persistedState';

export const PERSISTED_STATE_KEY = 'persistedState';
export const DAMAGED_STATE_KEY = 'persistedState.damaged';

const PERSIST_METADATA = { _persist: { version: 1, rehydrated: false } };

/** The redux-persist configuration, with validation on load and a report of each failure. */
export function createPersistence(
  storage: KeyValueStorage,
  dispatch: (action: UnknownAction) => void,
) {
  const writeQueue = new TaskQueue();
  // Until the stored text has been read, a write would replace the user's settings with defaults.
  let isWritable = false;
  let storedText: string | null = null;
  let latestText: string | null = null;
  let unpreservedText: string | null = null;

  const readState = async () => {
    try {
      storedText = await storage.getItem(PERSISTED_STATE_KEY);
    } catch (error) {
      logError('Reading settings', error);
      dispatch(storageIssueDetected('settingsUnreadable'));
      return { ...parsePersistedState('{}').state, ...PERSIST_METADATA };
    }
    isWritable = true;
    if (storedText === null) {
      dispatch(missingSettingsDetected());
      return undefined;
    }

    const { state, isDamaged } = parsePersistedState(storedText);
    if (isDamaged) {
      unpreservedText = storedText;
      dispatch(storageIssueDetected('settingsDamaged'));
    }
    return { ...state, ...PERSIST_METADATA };
  };

  /** Resolves true when the storage holds the latest text. Another call retries a failed write. */
  const writeLatestText = () =>
    writeQueue.run(async () => {
      if (!isWritable) return false;
      const text = latestText;
      if (text === null || text === storedText) return true;
      try {
        // First, so that the damaged text is never overwritten without a copy.
        if (unpreservedText !== null) await storage.setItem(DAMAGED_STATE_KEY, unpreservedText);
        unpreservedText = null;
        await storage.setItem(PERSISTED_STATE_KEY, text);
        storedText = text;
        return true;
      } catch (error) {
        logError('Writing settings', error);
        dispatch(storageIssueDetected('writeFailed'));
        return false;
      }
    });

  const config: PersistConfig<PersistedState> = {
    key: PERSISTED_STATE_KEY,
    keyPrefix: '',
    version: PERSIST_METADATA._persist.version,
    // The default timeout would start from defaults after a slow read, and then store them.
    timeout: 0,
    getStoredState: readState,
    storage: {
      getItem: (key: string) => storage.getItem(key),
      removeItem: (key: string) => storage.removeItem(key),
      setItem: (_key: string, text: string) => {
        latestText = text;
        return writeLatestText();
      },
    },
  };

  return { config, writeLatestText };
}
