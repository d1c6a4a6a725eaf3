import { i18n } from '../../i18n/i18n';
import type { PickedContact } from '../../services/Contacts';
import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { commitChange } from '../storage/commitChange';
import { toastShown } from '../toast/toastSlice';
import { findLinkRouting } from './openShortcut';
import type { ShortcutFields } from './shortcut';
import { selectShortcut } from './shortcutsSelectors';
import { shortcutSaved } from './shortcutsSlice';
import { upsertShortcut } from './shortcutsSql';

const canOpenChatLink =
  (link: string): AsyncThunk<boolean> =>
  async (dispatch) => {
    try {
      return (await dispatch(findLinkRouting('chat', link))).candidatePackages.length > 0;
    } catch (error) {
      logError('Resolving a chat link', error);
      return false;
    }
  };

/** Creates a shortcut when `shortcutId` is null. `fields` must be valid. */
export const saveShortcut =
  (
    shortcutId: string | null,
    fields: ShortcutFields,
  ): AsyncThunk<'saved' | 'noHandler' | 'failed'> =>
  async (dispatch, _getState, { clock, security }) => {
    if (fields.type === 'chat' && !(await dispatch(canOpenChatLink(fields.target)))) {
      return 'noHandler';
    }
    const isSaved = await dispatch(
      commitChange((state) => {
        const identity = selectShortcut(state, shortcutId) ?? {
          id: security.createUuid(),
          createdAt: clock.getNowMs(),
        };
        const shortcut = { ...identity, ...fields };
        return { statements: [upsertShortcut(shortcut)], action: shortcutSaved(shortcut) };
      }),
    );
    return isSaved ? 'saved' : 'failed';
  };

export const pickContact =
  (): AsyncThunk<PickedContact | null> =>
  async (dispatch, _getState, { contacts }) => {
    try {
      return await contacts.pickContact();
    } catch (error) {
      logError('Picking a contact', error);
      dispatch(toastShown({ message: i18n.t('shortcuts.contactsFailed') }));
      return null;
    }
  };
