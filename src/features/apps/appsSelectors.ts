import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { sortByLabel } from '../library/sortByLabel';
import { selectIsPackageHidden } from '../vault/vaultSlice';
import { getAppName, getPackageKey, type AppEntry } from './appEntry';

export const selectScanStatus = (state: RootState) => state.apps.scanStatus;

/** Any stored entry, hidden or not. A screen outside the vault uses `selectVisibleApps`. */
export const selectAppEntry = (state: RootState, appId: string): AppEntry | undefined =>
  state.apps.entriesById[appId];

/** Every stored entry, hidden or not. A screen outside the vault uses `selectVisibleApps`. */
export const selectAppEntries = createAppSelector([(state) => state.apps.entriesById], (entries) =>
  Object.values(entries),
);

/** The apps that may appear outside the vault. */
export const selectVisibleApps = createAppSelector(
  [selectAppEntries, selectIsPackageHidden],
  (apps, isPackageHidden) => apps.filter((app) => app.isAvailable && !isPackageHidden(app)),
);

export const selectSortedVisibleApps = createAppSelector([selectVisibleApps], (apps) =>
  sortByLabel(apps, getAppName),
);

/** One visible entry for each package, by `getPackageKey`. */
export const selectVisibleAppsByPackage = createAppSelector(
  [selectVisibleApps],
  (apps) => new Map(apps.map((app) => [getPackageKey(app), app])),
);
