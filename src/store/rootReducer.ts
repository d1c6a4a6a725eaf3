import { combineSlices } from '@reduxjs/toolkit';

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

export const rootReducer = combineSlices(
  appsSlice,
  backupSlice,
  entitlementSlice,
  foldersSlice,
  librarySlice,
  mediaSlice,
  navigationSlice,
  notificationsSlice,
  onboardingSlice,
  paywallSlice,
  permissionsSlice,
  pomodoroSlice,
  searchSlice,
  settingsSlice,
  shortcutsSlice,
  storageSlice,
  systemSlice,
  toastSlice,
  todosSlice,
  vaultSlice,
  widgetsSlice,
);
