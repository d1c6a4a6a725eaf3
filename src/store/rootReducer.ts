import { combineSlices, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { persistReducer, type PersistConfig, type PersistState } from 'redux-persist';

import { appsSlice } from '../features/apps/appsSlice';
import { backupSlice } from '../features/backup/backupSlice';
import { foldersSlice } from '../features/folders/foldersSlice';
import { librarySlice } from '../features/library/librarySlice';
import { mediaSlice } from '../features/media/mediaSlice';
import { navigationSlice } from '../features/navigation/navigationSlice';
import { notificationsSlice } from '../features/notifications/notificationsSlice';
import { permissionsSlice } from '../features/permissions/permissionsSlice';
import { paywallSlice } from '../features/premium/paywallSlice';
import { searchSlice } from '../features/search/searchSlice';
import { shortcutsSlice } from '../features/shortcuts/shortcutsSlice';
import { storageSlice } from '../features/storage/storageSlice';
import { systemSlice } from '../features/system/systemSlice';
import { toastSlice } from '../features/toast/toastSlice';
import { todosSlice } from '../features/todos/todosSlice';
import { vaultSlice } from '../features/vault/vaultSlice';
import { widgetsSlice } from '../features/widgets/widgetsSlice';
import {
  PERSISTED_SLICE_NAMES,
  persistedSlicesReducer,
  type PersistedState,
} from './persistedState';

const transientReducer = combineSlices(
  appsSlice,
  backupSlice,
  foldersSlice,
  librarySlice,
  mediaSlice,
  navigationSlice,
  notificationsSlice,
  paywallSlice,
  permissionsSlice,
  searchSlice,
  shortcutsSlice,
  storageSlice,
  systemSlice,
  toastSlice,
  todosSlice,
  vaultSlice,
  widgetsSlice,
);

export type RootState = PersistedState &
  ReturnType<typeof transientReducer> & { _persist?: PersistState };

const PERSISTED_KEYS = new Set<string>([...PERSISTED_SLICE_NAMES, '_persist']);

function splitState(state: Partial<RootState>) {
  const entries = Object.entries(state);
  return {
    persistedState: Object.fromEntries(entries.filter(([key]) => PERSISTED_KEYS.has(key))),
    transientState: Object.fromEntries(entries.filter(([key]) => !PERSISTED_KEYS.has(key))),
  };
}

/**
 * redux-persist starts a timer on each change of the state that it wraps, whitelisted or not. It wraps
 * only the persisted slices, so that a key press or a clock tick starts none.
 */
export function createRootReducer(
  config: PersistConfig<PersistedState>,
): Reducer<RootState, UnknownAction, Partial<RootState>> {
  const persistingReducer = persistReducer(config, persistedSlicesReducer);

  return (state = {}, action) => {
    const { persistedState, transientState } = splitState(state);
    const nextState = {
      // Its type requires every slice, although each one takes its initial state when undefined.
      ...persistingReducer(persistedState as Required<RootState>, action),
      ...transientReducer(transientState, action),
    };
    return shallowEqual(nextState, state) ? (state as RootState) : nextState;
  };
}
