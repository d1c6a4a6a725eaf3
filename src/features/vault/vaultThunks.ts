import { i18n } from '../../i18n/i18n';
import type { AsyncThunk } from '../../store/types';
import { selectAppEntry } from '../apps/appsSelectors';
import { routeOpened } from '../navigation/navigationSlice';
import { inputCleared } from '../search/searchSlice';
import { toastShown } from '../toast/toastSlice';
import { hidePackage, loadHiddenKeys, unhideAllPackages } from './hiddenKeysThunks';
import { loadPasskeyState } from './vaultConfigThunks';
import { selectIsHiddenSetLost } from './vaultSlice';

/** A passkey must be set. */
export const hideApp =
  (appId: string): AsyncThunk =>
  async (dispatch, getState) => {
    const app = selectAppEntry(getState(), appId);
    if (!app || !(await dispatch(hidePackage(app)))) return;
    dispatch(inputCleared());
    dispatch(toastShown({ message: i18n.t('vault.hidden') }));
  };

/** Hides the app at once if a passkey is set, and asks for a new passkey first otherwise. */
export const requestHideApp =
  (appId: string): AsyncThunk =>
  async (dispatch) => {
    const { status } = await dispatch(loadPasskeyState());
    if (status === 'set') await dispatch(hideApp(appId));
    else dispatch(routeOpened({ name: 'passkey', intent: { type: 'hideApp', appId } }));
  };

/** After an unlock, lists apps again if the hidden set could not be read. */
export const recoverLostHiddenSet = (): AsyncThunk => async (dispatch, getState) => {
  // The read at start may have failed only temporarily.
  if (selectIsHiddenSetLost(getState())) await dispatch(loadHiddenKeys());
  if (!selectIsHiddenSetLost(getState())) return;
  await dispatch(unhideAllPackages());
  dispatch(toastShown({ message: i18n.t('vault.lostSet.recovered') }));
};
