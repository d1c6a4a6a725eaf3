import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { refreshPermissions } from '../../src/features/permissions/permissionsThunks';
import { changeTimerSettings, controlTimer } from '../../src/features/pomodoro/pomodoroThunks';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import type { PermissionName } from '../../src/services/Permissions';
import type { LauncherDriver } from '../launcherDriver';
import { revokePermission } from './baseStates';
import { fromFreshInstall, fromSampleData, runSteps } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

/** 18:24 of the default 25 minutes remain. */
const ELAPSED_FOCUS_MS = 6 * MINUTE_MS + 36 * SECOND_MS;
const LONGEST_SETTINGS = { focusMin: 120, shortBreakMin: 120, longBreakMin: 120, rounds: 12 };
const TIMER_ROUTE = { name: 'pomodoro' } as const;

const startTimerAtPhase =
  (phaseIndex: number) =>
  ({ dispatch }: LauncherDriver) => {
    dispatch(controlTimer('start'));
    for (let index = 0; index < phaseIndex; index++) dispatch(controlTimer('skip'));
  };

const startSecondRound = runSteps(
  ({ phone }) => phone.clock.shiftWallClock(-ELAPSED_FOCUS_MS),
  startTimerAtPhase(2),
  // The skipped break's alert must be cancelled before the clock passes it.
  () => new Promise((resolve) => setTimeout(resolve)),
  ({ phone }) => phone.clock.shiftWallClock(ELAPSED_FOCUS_MS),
);

const denyPermission = (name: PermissionName) => (driver: LauncherDriver) => {
  driver.dispatch(settingsChanged({ hasRequestedTimerPermissions: true }));
  revokePermission(driver, name);
  return driver.dispatch(refreshPermissions());
};

const openSettings = runSteps(TIMER_ROUTE, { name: 'pomodoroSettings' });

export const POMODORO_SCENARIOS: Scenarios = {
  pomodoro: fromSampleData(startSecondRound, TIMER_ROUTE),
  'pomodoro-home': fromSampleData(startSecondRound),
  'pomodoro-home-break': fromSampleData(startTimerAtPhase(1)),
  'pomodoro-home-paused': fromSampleData(startSecondRound, ({ dispatch }) =>
    dispatch(controlTimer('pause')),
  ),
  'pomodoro-idle': fromFreshInstall(TIMER_ROUTE),
  'pomodoro-paused': fromFreshInstall(
    startSecondRound,
    ({ dispatch }) => dispatch(controlTimer('pause')),
    TIMER_ROUTE,
  ),
  'pomodoro-long-break': fromFreshInstall(startTimerAtPhase(7), TIMER_ROUTE),
  'pomodoro-longest': fromFreshInstall(
    ({ dispatch }) => dispatch(changeTimerSettings(LONGEST_SETTINGS)),
    startTimerAtPhase(20),
    TIMER_ROUTE,
  ),
  'pomodoro-silent-alerts': fromFreshInstall(
    denyPermission('postNotifications'),
    startSecondRound,
    TIMER_ROUTE,
  ),
  'pomodoro-late-alerts': fromFreshInstall(
    denyPermission('exactAlarms'),
    startTimerAtPhase(1),
    TIMER_ROUTE,
  ),
  'pomodoro-settings': fromFreshInstall(openSettings),
  'pomodoro-settings-error': fromFreshInstall(openSettings, async ({ fillInput, pressControl }) => {
    await fillInput('Rounds', '13');
    await pressControl('Save');
  }),
  'launch-delay-sheet': fromSampleData(({ openRoute, getAppEntry }) =>
    openRoute({ name: 'launchDelay', appId: getAppEntry('Video').id }),
  ),
  'launch-delay-first-use': fromFreshInstall(async ({ dispatch, openRoute, getAppEntry }) => {
    const appId = getAppEntry('Social').id;
    await dispatch(updateAppPreferences(appId, { launchDelaySec: 30 }));
    openRoute({ name: 'launchCountdown', appId });
  }),
};
