import { controlTimer } from '../../src/features/pomodoro/pomodoroThunks';
import type { LauncherDriver } from '../launcherDriver';
import { fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

/** 18:24 of the default 25 minutes remain. */
const ELAPSED_FOCUS_MS = (6 * 60 + 36) * 1000;

function startSecondRound({ phone, dispatch }: LauncherDriver): void {
  phone.clock.shiftWallClock(-ELAPSED_FOCUS_MS);
  dispatch(controlTimer('start'));
  dispatch(controlTimer('skip'));
  dispatch(controlTimer('skip'));
  phone.clock.shiftWallClock(ELAPSED_FOCUS_MS);
}

export const POMODORO_SCENARIOS: Scenarios = {
  pomodoro: fromLivedIn(startSecondRound, { name: 'pomodoro' }),
  'pomodoro-home': fromLivedIn(startSecondRound),
};
