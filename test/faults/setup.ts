import type { LauncherDriver } from '../../dev/launcherDriver';
import { getAppName } from '../../src/features/apps/appEntry';
import { selectAppEntries, selectVisibleApps } from '../../src/features/apps/appsSelectors';
import { pickBackup } from '../../src/features/backup/backupThunks';
import { selectFolder, selectFolders } from '../../src/features/folders/foldersSelectors';
import { selectPins } from '../../src/features/library/librarySelectors';
import { selectPomodoroSettings } from '../../src/features/pomodoro/pomodoroSlice';
import { selectShortcuts } from '../../src/features/shortcuts/shortcutsSelectors';
import { selectHiddenKeys } from '../../src/features/vault/vaultSlice';
import type { RootState } from '../../src/store/types';

/** Everything that a backup carries, without the ids, which differ between installs. */
export function readSetup(state: RootState) {
  const { appliedRestoreId, ...settings } = state.settings;
  const apps = selectAppEntries(state);
  const shortcuts = selectShortcuts(state);
  const folders = selectFolders(state);
  const labelsById = new Map([
    ...apps.map((app) => [app.id, getAppName(app)] as const),
    ...shortcuts.map(({ id, label }) => [id, label] as const),
    ...folders.map(({ id, name }) => [id, name] as const),
  ]);

  return {
    settings,
    pomodoroSettings: selectPomodoroSettings(state),
    apps: Object.fromEntries(
      apps
        .filter(({ alias, folderId, launchDelaySec }) => alias ?? folderId ?? launchDelaySec)
        .map(({ label, alias, folderId, launchDelaySec }) => [
          label,
          { alias, folder: selectFolder(state, folderId ?? '')?.name ?? null, launchDelaySec },
        ]),
    ),
    shortcuts: shortcuts.map(({ type, label, target }) => ({ type, label, target })),
    folders: folders.map(({ name }) => name),
    pins: selectPins(state).map((id) => labelsById.get(id ?? '') ?? null),
    hiddenKeys: [...(selectHiddenKeys(state) ?? [])].sort(),
  };
}

export function listVisibleLabels(state: RootState): string[] {
  return selectVisibleApps(state).map(({ label }) => label);
}

/** Opens `text` as a backup file, which leaves a valid one under review. */
export function openBackupText({ phone, dispatch }: LauncherDriver, text: string): Promise<void> {
  phone.documents.writeDocument('backup.json', text);
  phone.dialogs.queueAnswer('openDocument', 'backup.json');
  return dispatch(pickBackup());
}
