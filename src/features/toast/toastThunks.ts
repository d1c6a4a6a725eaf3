import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { toastShown } from './toastSlice';

/** Resolves true if `operation` succeeds. Otherwise it shows `message` and resolves false. */
export const showToastOnFailure =
  (operation: Promise<unknown>, message: string): AsyncThunk<boolean> =>
  async (dispatch) => {
    try {
      await operation;
      return true;
    } catch (error) {
      logError('A user action', error);
      dispatch(toastShown({ message }));
      return false;
    }
  };
