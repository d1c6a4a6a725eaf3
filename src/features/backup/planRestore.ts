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

type BackupApp = Backup['apps'][number];

/** Returns the backup's apps by the id of the entry that each applies to. */
function matchApps(backupApps: BackupApp[], entriesByPackage: Map<string, AppEntry[]>) {
  const backupAppsByEntryId = new Map<string, BackupApp>();
  for (const [key, packageApps] of groupBy(backupApps, getPortableKey)) {
    const entries = entriesByPackage.get(key) ?? [];
    for (const entry of entries) {
      const exactMatch = packageApps.find(
        ({ activityName }) => activityName === entry.activityName,
      );
      if (exactMatch) backupAppsByEntryId.set(entry.id, exactMatch);
    }
    // A package's only activity has another name when the app uses another icon on this phone.
    const isUnmatched = !entries.some(({ id }) => backupAppsByEntryId.has(id));
    const [onlyEntry, secondEntry] = entries.filter(({ isAvailable }) => isAvailable);
    if (isUnmatched && onlyEntry && !secondEntry) {
      backupAppsByEntryId.set(onlyEntry.id, packageApps[0]);
    }
  }
  return backupAppsByEntryId;
}

/** Computes the setup that `backup` gives on a phone with `entries`. It changes nothing. */
export function planRestore(
  backup: Backup,
  entries: readonly AppEntry[],
  hiddenKeys: readonly string[],
): RestorePlan {
  const entriesByPackage = groupBy(entries, (entry) => getPortableKey(toBackupPackage(entry)));
  const isInstalled = (key: string) => entriesByPackage.has(key);

  const backupAppsByEntryId = matchApps(backup.apps, entriesByPackage);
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
