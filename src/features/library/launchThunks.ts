import { i18n } from '../../i18n/i18n';
import { itemLaunched } from '../../store/events';
import type { AsyncThunk } from '../../store/types';
import { getAppName, type AppEntry } from '../apps/appEntry';
import { routeOpened } from '../navigation/navigationSlice';
import { inputCleared } from '../search/searchSlice';
import { selectSettings } from '../settings/settingsSelectors';
import { findDelayedLinkApp, openShortcut } from '../shortcuts/openShortcut';
import type { Shortcut } from '../shortcuts/shortcut';
import { recordChange } from '../storage/commitChange';
import { showToastOnFailure } from '../toast/toastThunks';
import { selectIsPackageHidden } from '../vault/vaultSlice';
import type { LibraryItem } from './libraryItem';
import { selectUsage } from './librarySelectors';
import { usageRecorded } from './librarySlice';
import { upsertUsage } from './librarySql';

const countLaunch =
  (itemId: string): AsyncThunk =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      recordChange((state) => {
        if (!selectSettings(state).learning) return null;
        const launchCount = (selectUsage(state, itemId)?.launchCount ?? 0) + 1;
        const usage = { launchCount, lastLaunchedAt: clock.getNowMs() };
        return {
          statements: [upsertUsage(itemId, usage)],
          action: usageRecorded({ itemId, usage }),
        };
      }),
    );

const completeLaunch =
  (itemId: string): AsyncThunk =>
  (dispatch) => {
    dispatch(itemLaunched());
    return dispatch(countLaunch(itemId));
  };

/** Starts the app with no launch delay. Only `openItem` and the countdown screen call it. */
export const launchApp =
  (app: AppEntry): AsyncThunk =>
  async (dispatch, getState, { appCatalog }) => {
    // A toast outlives the vault, so it must not name a hidden app.
    const failureMessage = selectIsPackageHidden(getState())(app)
      ? i18n.t('vault.launchFailed')
      : i18n.t('home.launchFailed', { name: getAppName(app) });
    if (await dispatch(showToastOnFailure(appCatalog.launchApp(app), failureMessage))) {
      await dispatch(completeLaunch(app.id));
    }
  };

/** Opens the shortcut with no launch delay. Only `openItem` and the countdown screen call it. */
export const launchShortcut =
  (shortcut: Shortcut): AsyncThunk =>
  async (dispatch) => {
    if (await dispatch(openShortcut(shortcut))) await dispatch(completeLaunch(shortcut.id));
  };

const openShortcutAfterDelay =
  (shortcut: Shortcut): AsyncThunk =>
  async (dispatch) => {
    // A call may be urgent, so it never waits.
    if (shortcut.type === 'call') return dispatch(launchShortcut(shortcut));
    const lookup = dispatch(findDelayedLinkApp(shortcut.type, shortcut.target));
    if (!(await dispatch(showToastOnFailure(lookup, i18n.t('shortcuts.errors.noHandler'))))) return;
    const delayedApp = await lookup;
    if (!delayedApp) return dispatch(launchShortcut(shortcut));
    dispatch(inputCleared());
    dispatch(routeOpened({ name: 'launchCountdown', appId: delayedApp.id, shortcut }));
  };

/** The one way to open an item: from results, pins, folders, All apps, the vault and Quick Open. */
export const openItem =
  (item: LibraryItem): AsyncThunk =>
  async (dispatch) => {
    switch (item.kind) {
      case 'app':
        if (item.app.launchDelaySec === 0) return dispatch(launchApp(item.app));
        dispatch(inputCleared());
        dispatch(routeOpened({ name: 'launchCountdown', appId: item.id }));
        return;
      case 'shortcut':
        return dispatch(openShortcutAfterDelay(item.shortcut));
      case 'folder':
        dispatch(inputCleared());
        dispatch(routeOpened({ name: 'folderContent', folderId: item.id }));
        return dispatch(countLaunch(item.id));
    }
  };
