import type { EffectScope } from '../../store/createEffectScope';
import { startTimer } from '../../utils/startTimer';
import { selectIsForeground } from '../system/systemSlice';
import { selectToast, toastDismissed } from './toastSlice';

const TOAST_DURATION_MS = 3500;
const UNDO_DURATION_MS = 6000;

export function startToasts({ dispatch, observeState }: EffectScope): void {
  observeState(
    (state) => (selectIsForeground(state) ? selectToast(state) : null),
    (toast) => {
      if (!toast) return undefined;
      const durationMs = toast.deletedTodo ? UNDO_DURATION_MS : TOAST_DURATION_MS;
      return startTimer(durationMs, () => dispatch(toastDismissed()));
    },
  );
}
