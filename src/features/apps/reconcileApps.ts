import { shallowEqual } from 'react-redux';

import type { InstalledApp } from '../../services/AppCatalog';
import { groupBy } from '../../utils/collections';
import { DEFAULT_APP_PREFERENCES, getPackageKey, type AppEntry } from './appEntry';

/** The entry that a package's only activity replaces when the app switches to another icon. */
function findRenamedEntry(entries: readonly AppEntry[]): AppEntry | undefined {
  const candidates = entries.length === 1 ? entries : entries.filter((entry) => entry.isAvailable);
  return candidates.length === 1 ? candidates[0] : undefined;
}

/**
 * Compares stored entries with a scan of the same packages, and returns only the entries that are
 * new or differ. An entry that the scan lacks becomes unavailable and keeps its data.
 */
export function reconcileApps(
  storedEntries: readonly AppEntry[],
  installedApps: readonly InstalledApp[],
  createId: () => string,
): AppEntry[] {
  const entriesByPackage = groupBy(storedEntries, getPackageKey);
  const absentEntries = new Set(storedEntries);
  const changedEntries: AppEntry[] = [];

  for (const [packageKey, packageApps] of groupBy(installedApps, getPackageKey)) {
    const packageEntries = entriesByPackage.get(packageKey) ?? [];
    for (const app of packageApps) {
      const entry =
        packageEntries.find(({ activityName }) => activityName === app.activityName) ??
        (packageApps.length === 1 ? findRenamedEntry(packageEntries) : undefined);
      const base = entry ?? { id: createId(), ...DEFAULT_APP_PREFERENCES };
      const nextEntry = { ...base, ...app, isAvailable: true };
      if (entry) absentEntries.delete(entry);
      if (!shallowEqual(entry, nextEntry)) changedEntries.push(nextEntry);
    }
  }

  for (const entry of absentEntries) {
    if (entry.isAvailable) changedEntries.push({ ...entry, isAvailable: false });
  }
  return changedEntries;
}
