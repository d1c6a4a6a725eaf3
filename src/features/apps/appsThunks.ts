import { i18n } from '../../i18n/i18n';
import type { AsyncThunk } from '../../store/types';
import { commitChange } from '../storage/commitChange';
import { showToastOnFailure } from '../toast/toastThunks';
import type { AppEntry, AppPreferences } from './appEntry';
import { selectAppEntry } from './appsSelectors';
import { appsUpserted } from './appsSlice';
import { upsertApp } from './appsSql';

export const updateAppPreferences = (appId: string, preferences: Partial<AppPreferences>) =>
  commitChange((state) => {
    const app = selectAppEntry(state, appId);
    if (!app) return null;
    const updatedApp = { ...app, ...preferences };
    return { statements: [upsertApp(updatedApp)], action: appsUpserted([updatedApp]) };
  });

export const openAppInfo =
  (app: AppEntry): AsyncThunk<boolean> =>
  (dispatch, _getState, { appCatalog }) =>
    dispatch(showToastOnFailure(appCatalog.openAppInfo(app), i18n.t('itemActions.appInfoFailed')));

export const requestUninstall =
  (app: AppEntry): AsyncThunk<boolean> =>
  (dispatch, _getState, { appCatalog }) =>
    dispatch(
      showToastOnFailure(appCatalog.requestUninstall(app), i18n.t('itemActions.uninstallFailed')),
    );
