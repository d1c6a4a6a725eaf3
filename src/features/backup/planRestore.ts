import { PERSONAL_PROFILE_ID } from '../../services/AppCatalog';
import type { LibraryData } from '../../store/events';
import { groupBy, removeDuplicates } from '../../utils/collections';
import { DEFAULT_APP_PREFERENCES, getPackageKey, type AppEntry } from '../apps/appEntry';
import { createPins } from '../library/libraryItem';
import { ANY_WORK_PROFILE_ID } from '../vault/hiddenKeys';
import type { Backup, BackupPackage } from './backupSchema';
import { toBackupPackage } from './createBackup';

export interface RestoreSummary {
  shortcutCount: number;
  folderCount: number;
  pinCount: number;
  /** Apps that got their alias, folder, launch delay or pin. */
  appCount: number;
  hiddenCount: number;
  /** Packages of the file that are not installed. */
  skippedCount: number;
}

interface RestorePlan {
  library: LibraryData;
  hiddenKeys: string[];
  summary: RestoreSummary;
}

/** The package's key on a phone whose work profile may have any id. */
function getPortableKey({ packageName, profile }: BackupPackage): string {
  const profileId = profile === 'personal' ? PERSONAL_PROFILE_ID : ANY_WORK_PROFILE_ID;
  return getPackageKey({ profileId, packageName });
}

/** Computes the setup that `backup` gives on a phone with `entries`. It changes nothing. */
export function planRestore(
  backup: Backup,
  entries: readonly AppEntry[],
  hiddenKeys: readonly string[],
): RestorePlan {
  const entriesByPackage = groupBy(entries, (entry) => getPortableKey(toBackupPackage(entry)));
  const isInstalled = (key: string) => entriesByPackage.has(key);

  const backupAppsByEntryId = new Map<string, Backup['apps'][number]>();
  for (const backupApp of backup.apps) {
    const candidates = entriesByPackage.get(getPortableKey(backupApp)) ?? [];
    const exactMatch = candidates.find(
      ({ activityName }) => activityName === backupApp.activityName,
    );
    // The activity's name differs when the app uses another icon on this phone.
    const fallback = candidates.find(
      ({ id, isAvailable }) => isAvailable && !backupAppsByEntryId.has(id),
    );
    const entry = exactMatch ?? fallback;
    if (entry) backupAppsByEntryId.set(entry.id, backupApp);
  }

  const apps = entries.map((entry): AppEntry => {
    const { alias, folderId, launchDelaySec } =
      backupAppsByEntryId.get(entry.id) ?? DEFAULT_APP_PREFERENCES;
    return { ...entry, alias, folderId, launchDelaySec };
  });

  const itemIdsByBackupId = new Map([
    ...[...backup.shortcuts, ...backup.folders].map(({ id }) => [id, id] as const),
    ...[...backupAppsByEntryId].map(([entryId, { id }]) => [id, entryId] as const),
  ]);
  const pins = createPins((slot) => {
    const pin = backup.pins.find((candidate) => candidate.slot === slot);
    return pin && itemIdsByBackupId.get(pin.itemId);
  });

  const backupHiddenKeys = removeDuplicates(backup.hiddenPackages.map(getPortableKey));
  const backupKeys = removeDuplicates([...backup.apps.map(getPortableKey), ...backupHiddenKeys]);

  return {
    library: {
      apps,
      shortcuts: backup.shortcuts,
      folders: backup.folders.map((folder, order) => ({ ...folder, order })),
      pins,
    },
    // A union: a restore never unhides, and a package that is not installed is hidden once it is.
    hiddenKeys: removeDuplicates([...hiddenKeys, ...backupHiddenKeys]),
    summary: {
      shortcutCount: backup.shortcuts.length,
      folderCount: backup.folders.length,
      pinCount: pins.filter((itemId) => itemId !== null).length,
      appCount: backupAppsByEntryId.size,
      hiddenCount: backupHiddenKeys.filter(isInstalled).length,
      skippedCount: backupKeys.filter((key) => !isInstalled(key)).length,
    },
  };
}
