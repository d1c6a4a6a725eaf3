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
  const shortcuts = selectShortcuts(state);
  const folders = selectFolders(state);
  // Only apps that the user has set something for, so the file is not a list of installed apps.
  const customizedApps = selectAppEntries(state).filter(
    (app) => app.alias || app.folderId || app.launchDelaySec > 0 || pins.includes(app.id),
  );
  // A dangling reference is harmless in the store, but would make the whole file invalid.
  const itemIds = new Set([...customizedApps, ...shortcuts, ...folders].map(({ id }) => id));
  const isItemId = (id: string | null): id is string => id !== null && itemIds.has(id);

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
      folderId: isItemId(app.folderId) ? app.folderId : null,
      launchDelaySec: app.launchDelaySec,
    })),
    shortcuts,
    folders: folders.map(({ id, name }) => ({ id, name })),
    pins: pins.flatMap((itemId, slot) => (isItemId(itemId) ? [{ slot, itemId }] : [])),
    hiddenPackages: (selectHiddenKeys(state) ?? []).map(parsePackageKey).map(toBackupPackage),
    pomodoroSettings: selectPomodoroSettings(state),
    vaultConfig: { biometricsAllowed: selectBiometricsAllowed(state) },
  };
}

export function serializeBackup(backup: Backup): string {
  // `parseBackup` takes a literal U+FFFD for a decoding error, so one in a label is escaped.
  return `${JSON.stringify(backup, null, 2).replaceAll('\ufffd', '\\ufffd')}\n`;
}
