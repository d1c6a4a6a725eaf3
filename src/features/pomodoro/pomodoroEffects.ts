import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import type { RootState } from '../../store/types';
import { runDetached } from '../../utils/logError';
import { startTimer } from '../../utils/startTimer';
import { selectIsGranted } from '../permissions/permissionsSlice';
import { selectIsForeground, selectNowMs } from '../system/systemSlice';
import { refreshClock } from '../system/systemThunks';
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

function startAlertScheduling({ getState, services, observe }: EffectScope): void {
  const { clock, timerAlerts } = services;
  let scheduledCycleEndsAt: number | null = null;

  observe(selectScheduleInputs, ({ cycleEndsAt, settings, isExact }) => {
    const hasCycleCompleted =
      scheduledCycleEndsAt !== null && scheduledCycleEndsAt <= clock.getNowMs();
    scheduledCycleEndsAt = cycleEndsAt;

    const schedule = createTimerSchedule(selectRemainingPhases(getState()), settings, isExact);
    if (schedule) runDetached('Scheduling timer alerts', timerAlerts.replaceSchedule(schedule));
    else if (!hasCycleCompleted) runDetached('Clearing timer alerts', timerAlerts.clearSchedule());
  });
}

export function startPomodoro(scope: EffectScope): void {
  const { dispatch, services, observe } = scope;
  // Passes the phases that ended while the process was dead.
  dispatch(refreshClock());

  startAlertScheduling(scope);
  observe(selectPhaseTimerInputs, (inputs) => {
    if (!inputs) return undefined;
    return startTimer(inputs.endsAt - services.clock.getNowMs(), () => dispatch(refreshClock()));
  });
  observe(selectIsFocusRunning, (isFocusRunning) =>
    services.launcherWindow.setKeepScreenOn(isFocusRunning),
  );
}
