import { i18n } from '../../i18n/i18n';
import type { MediaCommand } from '../../services/MediaSessions';
import { getErrorCode } from '../../services/ServiceError';
import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { settingsChanged } from '../settings/settingsSlice';
import { showToastOnFailure } from '../toast/toastThunks';
import { DELETE_CACHED_TRACKS } from './cachedLyricsSource';
import { selectLyricsServerUrl } from './mediaSelectors';
import { playerPaused } from './mediaSlice';

export const sendMediaCommand =
  (packageName: string, command: MediaCommand): AsyncThunk =>
  async (dispatch, _getState, { mediaSessions }) => {
    if (command === 'pause') dispatch(playerPaused(packageName));
    const sending = mediaSessions.sendCommand(packageName, command);
    await dispatch(showToastOnFailure(sending, i18n.t('media.commandFailed')));
  };

/** `serverUrl` is a result of `parseServerUrl`. */
export const saveLyricsServer =
  (serverUrl: string): AsyncThunk =>
  async (dispatch, getState, { database }) => {
    if (serverUrl === selectLyricsServerUrl(getState())) return;
    // One server's replies say nothing about another's, and the cache is a listening history.
    await database
      .executeTransaction([DELETE_CACHED_TRACKS])
      .catch((error: unknown) => logError('Clearing the lyrics cache', error));
    dispatch(settingsChanged({ lyricsServerUrl: serverUrl }));
  };

export type ConnectionResult = 'connected' | 'unreachable' | 'incompatible';

/** Asks for a made-up track, so that the test sends nothing about the user. */
export const testLyricsServer =
  (serverUrl: string): AsyncThunk<ConnectionResult> =>
  async (_dispatch, _getState, { createLyricsSource }) => {
    try {
      await createLyricsSource(serverUrl).find('Connection test', 'Ninekey', null);
      return 'connected';
    } catch (error) {
      return getErrorCode(error) === 'DATA_CORRUPT' ? 'incompatible' : 'unreachable';
    }
  };
