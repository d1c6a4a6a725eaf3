import { startAppCatalog } from './features/apps/appsEffects';
import { finishPendingRestore } from './features/backup/restoreThunks';
import { startMedia } from './features/media/mediaEffects';
import { startNavigation } from './features/navigation/navigationEffects';
import { startNotifications } from './features/notifications/notificationsEffects';
import { startPermissions } from './features/permissions/permissionsEffects';
import { refreshPermissions } from './features/permissions/permissionsThunks';
import { startPomodoro } from './features/pomodoro/pomodoroEffects';
import { startPremium } from './features/premium/premiumEffects';
import { startSearch } from './features/search/searchEffects';
import { startShortcuts } from './features/shortcuts/shortcutsEffects';
import { loadDatabase } from './features/storage/loadDatabase';
import { startPersistence } from './features/storage/storageEffects';
import { storedDataLoaded } from './features/storage/storageSlice';
import { startSystem } from './features/system/systemEffects';
import { startToasts } from './features/toast/toastEffects';
import { loadHiddenKeys } from './features/vault/hiddenKeysThunks';
import { startVault } from './features/vault/vaultEffects';
import { startWidgets } from './features/widgets/widgetsEffects';
import type { Services } from './services/Services';
import { createAppStore, type AppStore } from './store/createAppStore';
import { createEffectScope } from './store/createEffectScope';

export interface Launcher {
  store: AppStore;
  services: Services;
  /** Resolves when stored data is loaded and the first app scan is done. Home is usable earlier. */
  ready: Promise<void>;
  /** Removes every subscription and timer. */
  stop(): void;
}

const FEATURE_STARTERS = [
  startPersistence,
  startPermissions,
  startToasts,
  startSearch,
  startShortcuts,
  startNotifications,
  startMedia,
  startPomodoro,
  startWidgets,
  startPremium,
  startVault,
];

/** Creates the store and starts everything that runs without a screen. */
export function startLauncher(services: Services): Launcher {
  const { store, context, rehydration } = createAppStore(services);
  const { scope, stop, isStopped } = createEffectScope(store, context);
  const { dispatch } = scope;

  const loadAndStartFeatures = async () => {
    await Promise.all([rehydration, dispatch(loadDatabase()), dispatch(refreshPermissions())]);
    await dispatch(loadHiddenKeys());
    await dispatch(finishPendingRestore());
    if (isStopped()) return;
    dispatch(storedDataLoaded());
    FEATURE_STARTERS.forEach((startFeature) => startFeature(scope));
    await startAppCatalog(scope);
  };

  startSystem(scope);
  startNavigation(scope);
  return { store, services, ready: loadAndStartFeatures(), stop };
}
