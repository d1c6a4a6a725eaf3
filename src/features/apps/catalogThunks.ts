import type { InstalledApp, PackageEvent, PackageRef } from '../../services/AppCatalog';
import type { AsyncThunk } from '../../store/types';
import { groupBy } from '../../utils/collections';
import { logError } from '../../utils/logError';
import { createDeletionChange } from '../library/libraryChanges';
import { recordChange } from '../storage/commitChange';
import { pruneHiddenPackages } from '../vault/hiddenKeysThunks';
import { getPackageKey, type AppEntry } from './appEntry';
import { selectAppEntries } from './appsSelectors';
import { appsUpserted, scanFinished } from './appsSlice';
import { upsertApp } from './appsSql';
import { reconcileApps } from './reconcileApps';

const recordScan =
  (installedApps: InstalledApp[], isInScope: (app: AppEntry) => boolean): AsyncThunk =>
  (dispatch, _getState, { security }) =>
    dispatch(
      recordChange((state) => {
        const entries = selectAppEntries(state).filter(isInScope);
        const changedEntries = reconcileApps(entries, installedApps, () => security.createUuid());
        if (changedEntries.length === 0) return null;
        return { statements: changedEntries.map(upsertApp), action: appsUpserted(changedEntries) };
      }),
    );

const recordUninstalls =
  (packageRefs: PackageRef[]): AsyncThunk =>
  async (dispatch) => {
    const packageKeys = new Set(packageRefs.map(getPackageKey));
    await dispatch(
      recordChange((state) => {
        const entries = selectAppEntries(state).filter((app) =>
          packageKeys.has(getPackageKey(app)),
        );
        return entries.length > 0 ? createDeletionChange(entries.map(({ id }) => id)) : null;
      }),
    );
    await dispatch(pruneHiddenPackages(packageRefs));
  };

/** Deletes the absent packages that the system confirms as uninstalled. */
const removeUninstalledPackages =
  (): AsyncThunk =>
  async (dispatch, getState, { appCatalog }) => {
    const absentPackages = [...groupBy(selectAppEntries(getState()), getPackageKey).values()]
      .filter((entries) => entries.every((entry) => !entry.isAvailable))
      .map(([{ profileId, packageName }]) => ({ profileId, packageName }));
    if (absentPackages.length === 0) return;
    await dispatch(recordUninstalls(await appCatalog.findUninstalledPackages(absentPackages)));
  };

export const scanApps =
  (): AsyncThunk =>
  async (dispatch, _getState, { appCatalog }) => {
    try {
      await dispatch(recordScan(await appCatalog.listApps(), () => true));
      await dispatch(removeUninstalledPackages());
      dispatch(scanFinished('completed'));
    } catch (error) {
      logError('Scanning apps', error);
      dispatch(scanFinished('failed'));
    }
  };

export const applyPackageEvent =
  (event: PackageEvent): AsyncThunk =>
  async (dispatch, _getState, { appCatalog }) => {
    if (event.type === 'catalogChanged') return dispatch(scanApps());

    const packageRef = { profileId: event.profileId, packageName: event.packageName };
    if (event.type === 'packageRemoved') return dispatch(recordUninstalls([packageRef]));

    try {
      const packageKey = getPackageKey(packageRef);
      const packageApps = await appCatalog.listPackageApps(packageRef);
      await dispatch(recordScan(packageApps, (app) => getPackageKey(app) === packageKey));
    } catch (error) {
      logError('Scanning a package', error);
      dispatch(scanFinished('failed'));
    }
  };
