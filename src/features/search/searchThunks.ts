import type { KeypadKey } from '../../services/LauncherWindow';
import type { AppThunk } from '../../store/types';
import { openItem } from '../library/launchThunks';
import { routeOpened } from '../navigation/navigationSlice';
import { selectDigits, selectResults, VAULT_CODE } from './searchSelectors';
import { digitDeleted, digitTyped, inputCleared, quickOpenDisarmed } from './searchSlice';

export const submitInput = (): AppThunk => (dispatch, getState) => {
  const digits = selectDigits(getState());
  if (digits === '') {
    dispatch(routeOpened({ name: 'menu' }));
  } else if (digits === VAULT_CODE) {
    dispatch(inputCleared());
    dispatch(routeOpened({ name: 'passkey', intent: { type: 'openVault' } }));
  } else {
    const [firstResult] = selectResults(getState());
    dispatch(quickOpenDisarmed());
    if (firstResult) void dispatch(openItem(firstResult.item));
  }
};

export const pressHomeKey =
  (key: KeypadKey): AppThunk =>
  (dispatch) => {
    if (key === 'ok') dispatch(submitInput());
    else if (key === 'backspace') dispatch(digitDeleted());
    else dispatch(digitTyped(key));
  };
