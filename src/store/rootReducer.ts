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
import { onboardingSlice } from '../features/onboarding/onboardingSlice';
import { permissionsSlice } from '../features/permissions/permissionsSlice';
import { pomodoroSlice } from '../features/pomodoro/pomodoroSlice';
import { entitlementSlice } from '../features/premium/entitlementSlice';
import { paywallSlice } from '../features/premium/paywallSlice';
import { searchSlice } from '../features/search/searchSlice';
import { settingsSlice } from '../features/settings/settingsSlice';
import { shortcutsSlice } from '../features/shortcuts/shortcutsSlice';
import { storageSlice } from '../features/storage/storageSlice';
import { systemSlice } from '../features/system/systemSlice';
import { toastSlice } from '../features/toast/toastSlice';
import { todosSlice } from '../features/todos/todosSlice';
import { vaultSlice } from '../features/vault/vaultSlice';
import { widgetsSlice } from '../features/widgets/widgetsSlice';

const durableReducer = combineSlices(
  entitlementSlice,
  onboardingSlice,
  pomodoroSlice,
  settingsSlice,
);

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

export type DurableState = ReturnType<typeof durableReducer>;
export type RootState = DurableState &
  ReturnType<typeof transientReducer> & { _persist?: PersistState };

/**
 * redux-persist starts a timer on each change of the state that it wraps, whitelisted or not. It wraps
 * only the durable slices, so that a key press or a clock tick starts none.
 */
export function createRootReducer(
  config: PersistConfig<DurableState>,
): Reducer<RootState, UnknownAction, Partial<RootState>> {
  const persistingReducer = persistReducer(config, durableReducer);

  return (state = {}, action) => {
    const { entitlement, onboarding, pomodoro, settings, _persist, ...transientState } = state;
    const durableState = {
      entitlement,
      onboarding,
      pomodoro,
      settings,
      ...(_persist && { _persist }),
    };
    const nextState = {
      // Its type requires every slice, although each one takes its initial state when undefined.
      ...persistingReducer(
        durableState as Required<Pick<RootState, keyof typeof durableState>>,
        action,
      ),
      ...transientReducer(transientState, action),
    };
    return shallowEqual(nextState, state) ? (state as RootState) : nextState;
  };
}
