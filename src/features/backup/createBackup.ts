import { PERSONAL_PROFILE_ID, type PackageRef } from '../../services/AppCatalog';
import type { RootState } from '../../store/types';
import { selectAppEntries } from '../apps/appsSelectors';
import { selectFolders } from '../folders/foldersSelectors';
import { selectPins } from '../library/librarySelectors';
import { selectPomodoroSettings } from '../pomodoro/pomodoroSlice';
import { selectStoredSettings } from '../settings/settingsSelectors';
import { selectShortcuts } from '../shortcuts/shortcutsSelectors';
import { parsePackageKey } from '../vault/hiddenKeys';
import { selectBiometricsAllowed, selectHiddenKeys } from '../vault/vaultSlice';
import {
  FORMAT_VERSION,
  portableSettingsSchema,
  type Backup,
  type BackupPackage,
} from './backupSchema';

export function toBackupPackage({ profileId, packageName }: PackageRef): BackupPackage {
  return { packageName, profile: profileId === PERSONAL_PROFILE_ID ? 'personal' : 'work' };
}

export function createBackup(state: RootState, appVersion: string, nowMs: number): Backup {
  const pins = selectPins(state);
  // Only apps that the user has set something for, so the file is not a list of installed apps.
  const customizedApps = selectAppEntries(state).filter(
    (app) => app.alias || app.folderId || app.launchDelaySec > 0 || pins.includes(app.id),
  );

  return {
    formatVersion: FORMAT_VERSION,
    appVersion,
    exportedAt: new Date(nowMs).toISOString(),
    // Parsing drops the settings that stay on this phone.
    settings: portableSettingsSchema.parse(selectStoredSettings(state)),
    apps: customizedApps.map((app) => ({
      id: app.id,
      ...toBackupPackage(app),
      activityName: app.activityName,
      alias: app.alias,
      folderId: app.folderId,
      launchDelaySec: app.launchDelaySec,
    })),
    shortcuts: selectShortcuts(state),
    folders: selectFolders(state).map(({ id, name }) => ({ id, name })),
    pins: pins.flatMap((itemId, slot) => (itemId ? [{ slot, itemId }] : [])),
    hiddenPackages: (selectHiddenKeys(state) ?? []).map(parsePackageKey).map(toBackupPackage),
    pomodoroSettings: selectPomodoroSettings(state),
    vaultConfig: { biometricsAllowed: selectBiometricsAllowed(state) },
  };
}
