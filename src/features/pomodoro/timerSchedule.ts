import { i18n } from '../../i18n/i18n';
import type { TimerNotification, TimerSchedule } from '../../services/TimerAlerts';
import { getRoundCount } from './pomodoroMachine';
import type { PomodoroSettings, RunningSession } from './pomodoroSchemas';

function createCountdown(session: RunningSession, settings: PomodoroSettings): TimerNotification {
  return {
    title: i18n.t(`pomodoro.phases.${session.phase}`),
    body: i18n.t('pomodoro.round', {
      round: session.round,
      roundCount: getRoundCount(session, settings),
    }),
    endsAt: session.endsAt,
  };
}

/** `phases` is a result of `listRemainingPhases`. Returns null when it is empty. */
export function createTimerSchedule(
  phases: readonly RunningSession[],
  settings: PomodoroSettings,
  isExact: boolean,
): TimerSchedule | null {
  const [currentPhase] = phases;
  if (!currentPhase) return null;

  const alerts = phases.map(({ phase, endsAt }, index) => {
    const nextPhase = phases[index + 1];
    return {
      title: i18n.t(`pomodoro.alerts.ended.${phase}`),
      body: nextPhase
        ? i18n.t(`pomodoro.alerts.next.${nextPhase.phase}`, { minutes: nextPhase.durationSec / 60 })
        : i18n.t('pomodoro.alerts.cycleComplete'),
      endsAt,
      nextCountdown: nextPhase ? createCountdown(nextPhase, settings) : null,
    };
  });

  return {
    countdown: createCountdown(currentPhase, settings),
    alerts,
    isExact,
    channelNames: {
      countdown: i18n.t('pomodoro.channels.countdown'),
      alerts: i18n.t('pomodoro.channels.alerts'),
    },
  };
}
