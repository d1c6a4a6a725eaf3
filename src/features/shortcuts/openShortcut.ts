import { i18n } from '../../i18n/i18n';
import { getErrorCode, ServiceError } from '../../services/ServiceError';
import type { AsyncThunk } from '../../store/types';
import { showToastOnFailure } from '../toast/toastThunks';
import { selectIsPackageHidden } from '../vault/vaultSlice';
import { partitionChatHandlers } from './chatHandlers';
import type { Shortcut } from './shortcut';

export const findChatHandlers =
  (link: string): AsyncThunk<ReturnType<typeof partitionChatHandlers>> =>
  async (_dispatch, getState, { links }) =>
    partitionChatHandlers(await links.findHandlers(link), selectIsPackageHidden(getState()));

const openChat =
  (link: string): AsyncThunk =>
  async (dispatch, _getState, { links }) => {
    const { visiblePackages, hiddenPackages } = await dispatch(findChatHandlers(link));
    if (visiblePackages.length === 0)
      throw new ServiceError('NOT_FOUND', 'The link has no handler');
    // Android chooses among several handlers, unless its chooser would list a hidden app.
    const canSystemChoose = visiblePackages.length > 1 && hiddenPackages.length === 0;
    await links.openLink(link, canSystemChoose ? undefined : visiblePackages[0]);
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
  (dispatch, _getState, { links }) => {
    if (type === 'call') {
      const call = dispatch(callOrOpenDialer(target));
      return dispatch(showToastOnFailure(call, i18n.t('shortcuts.callFailed')));
    }
    const opening = type === 'chat' ? dispatch(openChat(target)) : links.openLink(target);
    return dispatch(showToastOnFailure(opening, i18n.t('shortcuts.errors.noHandler')));
  };
