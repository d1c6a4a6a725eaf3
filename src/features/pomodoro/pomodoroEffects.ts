import { i18n } from '../../i18n/i18n';
import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import type { RootState } from '../../store/types';
import { logError } from '../../utils/logError';
import { startTimer } from '../../utils/startTimer';
import { selectIsGranted } from '../permissions/permissionsSlice';
import { selectIsForeground, selectNowMs } from '../system/systemSlice';
import { refreshClock } from '../system/systemThunks';
import { toastShown } from '../toast/toastSlice';
import { isRunning, listRemainingPhases } from './pomodoroMachine';
import { selectIsFocusRunning, selectPomodoroSettings, selectSession } from './pomodoroSlice';
import { createTimerSchedule } from './timerSchedule';

const selectRemainingPhases = createAppSelector(
  [selectSession, selectPomodoroSettings],
  listRemainingPhases,
);

const selectCycleEndsAt = (state: RootState) => selectRemainingPhases(state).at(-1)?.endsAt ?? null;

// A phase that ends by itself changes none of these. Scheduling again at that moment could cancel
// its alert just before the system delivers it.
const selectScheduleInputs = createAppSelector(
  [
    selectCycleEndsAt,
    selectPomodoroSettings,
    (state) => selectIsGranted(state, 'exactAlarms'),
    (state) => selectIsGranted(state, 'postNotifications'),
  ],
  (cycleEndsAt, settings, isExact) => ({ cycleEndsAt, settings, isExact }),
);

// The time is an input because a change of the wall clock moves the phase end relative to a timer.
const selectPhaseTimerInputs = createAppSelector(
  [selectSession, selectIsForeground, selectNowMs],
  (session, isForeground) =>
    isForeground && isRunning(session) ? { endsAt: session.endsAt } : null,
);

function startAlertScheduling({ dispatch, getState, services, observeState }: EffectScope): void {
  const { clock, timerAlerts } = services;
  let scheduledCycleEndsAt: number | null = null;
  let hasLastUpdateFailed = false;

  const updateAlerts = async () => {
    const { settings, isExact } = selectScheduleInputs(getState());
    const schedule = createTimerSchedule(selectRemainingPhases(getState()), settings, isExact);
    const update = schedule ? timerAlerts.replaceSchedule(schedule) : timerAlerts.clearSchedule();
    try {
      await update;
      hasLastUpdateFailed = false;
    } catch (error) {
      logError('Updating timer alerts', error);
      if (schedule && !hasLastUpdateFailed) {
        dispatch(toastShown({ message: i18n.t('pomodoro.alerts.failed') }));
      }
      hasLastUpdateFailed = true;
    }
  };

  observeState(selectScheduleInputs, ({ cycleEndsAt }) => {
    // The alert of the long break's end may still be due, and it removes the countdown itself.
    const hasCycleCompleted =
      cycleEndsAt === null &&
      scheduledCycleEndsAt !== null &&
      scheduledCycleEndsAt <= clock.getNowMs();
    scheduledCycleEndsAt = cycleEndsAt;
    if (!hasCycleCompleted) void updateAlerts();
  });
  observeState(selectNowMs, () => {
    if (hasLastUpdateFailed) void updateAlerts();
  });
}

export function startPomodoro(scope: EffectScope): void {
  const { dispatch, services, observeState } = scope;
  // Passes the phases that ended while the process was dead.
  dispatch(refreshClock());

  startAlertScheduling(scope);
  observeState(selectPhaseTimerInputs, (inputs) => {
    if (!inputs) return undefined;
    return startTimer(inputs.endsAt - services.clock.getNowMs(), () => dispatch(refreshClock()));
  });
  observeState(selectIsFocusRunning, (isFocusRunning) =>
    services.launcherWindow.setKeepScreenOn(isFocusRunning),
  );
}
