import { i18n } from '../../i18n/i18n';
import { PERSONAL_PROFILE_ID } from '../../services/AppCatalog';
import { getErrorCode, ServiceError } from '../../services/ServiceError';
import type { AsyncThunk } from '../../store/types';
import type { AppEntry } from '../apps/appEntry';
import { selectVisibleApps } from '../apps/appsSelectors';
import { showToastOnFailure } from '../toast/toastThunks';
import { selectIsPackageHidden } from '../vault/vaultSlice';
import { getLinkRouting, type LinkRouting, type LinkType } from './linkHandlers';
import type { Shortcut } from './shortcut';

export const findLinkRouting =
  (type: LinkType, link: string): AsyncThunk<LinkRouting> =>
  async (_dispatch, getState, { links }) =>
    getLinkRouting(type, await links.findHandlers(link), selectIsPackageHidden(getState()));

/** An app with a launch delay that `link` may open. Android does not say which it would pick. */
export const findDelayedLinkApp =
  (type: LinkType, link: string): AsyncThunk<AppEntry | undefined> =>
  async (dispatch, getState) => {
    const { candidatePackages, canSystemResolve } = await dispatch(findLinkRouting(type, link));
    const packageNames = canSystemResolve ? candidatePackages : candidatePackages.slice(0, 1);
    return selectVisibleApps(getState()).find(
      ({ profileId, packageName, launchDelaySec }) =>
        launchDelaySec > 0 &&
        profileId === PERSONAL_PROFILE_ID &&
        packageNames.includes(packageName),
    );
  };

const openLink =
  (type: LinkType, link: string): AsyncThunk =>
  async (dispatch, _getState, { links }) => {
    const { candidatePackages, canSystemResolve } = await dispatch(findLinkRouting(type, link));
    if (canSystemResolve) return links.openLink(link);
    const [packageName] = candidatePackages;
    if (!packageName) throw new ServiceError('NOT_FOUND', `The ${type} link has no handler`);
    return links.openLink(link, packageName);
  };

const callOrOpenDialer =
  (phoneNumber: string): AsyncThunk =>
  async (_dispatch, _getState, { links }) => {
    try {
      await links.placeCall(phoneNumber);
    } catch (error) {
      if (getErrorCode(error) !== 'PERMISSION_DENIED') throw error;
      await links.openDialer(phoneNumber);
    }
  };

/** Resolves false, with a toast, if nothing opened. */
export const openShortcut =
  ({ type, target }: Shortcut): AsyncThunk<boolean> =>
  (dispatch) => {
    if (type === 'call') {
      const call = dispatch(callOrOpenDialer(target));
      return dispatch(showToastOnFailure(call, i18n.t('shortcuts.callFailed')));
    }
    const opening = dispatch(openLink(type, target));
    return dispatch(showToastOnFailure(opening, i18n.t('shortcuts.errors.noHandler')));
  };
