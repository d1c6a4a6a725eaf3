import { createAppSelector } from '../../store/createAppSelector';
import { getAppName } from '../apps/appEntry';
import { selectAppEntries } from '../apps/appsSelectors';
import { sortByLabel } from '../library/sortByLabel';
import { selectIsPackageHidden } from './vaultSlice';

// These list hidden apps, and are only for the screens of the unlocked vault.

export const selectAllAvailableApps = createAppSelector([selectAppEntries], (apps) =>
  sortByLabel(
    apps.filter((app) => app.isAvailable),
    getAppName,
  ),
);

export const selectHiddenApps = createAppSelector(
  [selectAppEntries, selectIsPackageHidden],
  (apps, isPackageHidden) =>
    sortByLabel(
      apps.filter((app) => app.isAvailable && isPackageHidden(app)),
      getAppName,
    ),
);
