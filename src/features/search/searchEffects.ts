import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import { startTimer } from '../../utils/startTimer';
import { selectPins, selectUsageById, selectVisibleItems } from '../library/librarySelectors';
import { selectIsFocusRunning } from '../pomodoro/pomodoroSlice';
import { selectIsForeground } from '../system/systemSlice';
import { selectDigits, selectQuickOpenItem, selectSearchIndex } from './searchSelectors';
import { inputCleared } from './searchSlice';
import { submitInput } from './searchThunks';

const QUICK_OPEN_DELAY_MS = 300;
/** Long enough for the current frame to be drawn, and shorter than a finger takes to reach a key. */
const INDEX_BUILD_DELAY_MS = 50;

const selectIndexInputs = createAppSelector(
  [selectVisibleItems, selectUsageById, selectPins, selectIsForeground],
  (items, usageById, pins, isForeground) => (isForeground ? [items, usageById, pins] : null),
);

export function startSearch({ dispatch, getState, observeState }: EffectScope): void {
  // The digits are the observed value, so that each further key restarts the delay.
  observeState(
    (state) => (selectQuickOpenItem(state) ? selectDigits(state) : null),
    (digits) =>
      digits ? startTimer(QUICK_OPEN_DELAY_MS, () => dispatch(submitInput())) : undefined,
  );

  // Builds the index ahead of the first key press.
  observeState(selectIndexInputs, (inputs) =>
    inputs ? startTimer(INDEX_BUILD_DELAY_MS, () => selectSearchIndex(getState())) : undefined,
  );

  observeState(selectIsFocusRunning, (isFocusRunning) => {
    if (isFocusRunning) dispatch(inputCleared());
  });
}
