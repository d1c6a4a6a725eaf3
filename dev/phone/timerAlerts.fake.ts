import { ServiceError } from '../../src/services/ServiceError';
import type { TimerAlerts, TimerNotification, TimerSchedule } from '../../src/services/TimerAlerts';
import type { FakePermissions } from './permissions.fake';
import type { PhoneContext } from './PhoneContext';
import type { FakeSystemClock } from './systemClock.fake';

/** How late the system delivers an inexact alarm. */
export const INEXACT_ALARM_DELAY_MS = 120_000;

/** `setTimeout` fires at once for a delay that does not fit in 32 bits. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export interface FiredAlert extends TimerNotification {
  firedAt: number;
}

/** Alarms belong to the system, so they fire while the launcher's process is dead. */
export function createFakeTimerAlerts(
  context: PhoneContext,
  permissions: FakePermissions,
  clock: FakeSystemClock,
) {
  const state = context.createState('timerAlerts', {
    countdown: null as TimerNotification | null,
    pendingAlerts: [] as TimerSchedule['alerts'],
    firedAlerts: [] as FiredAlert[],
    delayMs: 0,
  });
  let alarmTimer: ReturnType<typeof setTimeout> | undefined;

  const canPost = () => permissions.controls.isGranted('postNotifications');

  function fireDueAlerts(): void {
    clearTimeout(alarmTimer);
    for (const { nextCountdown, ...alert } of state.pendingAlerts) {
      const firedAt = alert.endsAt + state.delayMs;
      const remainingMs = firedAt - clock.controls.getNowMs();
      if (remainingMs > 0) {
        alarmTimer = setTimeout(fireDueAlerts, Math.min(remainingMs, MAX_TIMEOUT_MS));
        return;
      }
      context.updateState(state, {
        countdown: nextCountdown,
        pendingAlerts: state.pendingAlerts.slice(1),
        firedAlerts: canPost() ? [...state.firedAlerts, { ...alert, firedAt }] : state.firedAlerts,
      });
    }
  }

  function cancelAlarms(): void {
    clearTimeout(alarmTimer);
    context.updateState(state, { countdown: null, pendingAlerts: [] });
  }

  clock.subscribeToAdjustments(fireDueAlerts);
  fireDueAlerts();

  const service: TimerAlerts = {
    async replaceSchedule({ countdown, alerts, isExact }) {
      cancelAlarms();
      if (isExact && !permissions.controls.isGranted('exactAlarms')) {
        throw new ServiceError('PERMISSION_DENIED', 'SCHEDULE_EXACT_ALARM is not granted');
      }
      const delayMs = isExact ? 0 : INEXACT_ALARM_DELAY_MS;
      context.updateState(state, { countdown, pendingAlerts: alerts, delayMs });
      fireDueAlerts();
    },

    clearSchedule: async () => cancelAlarms(),
  };

  const controls = {
    /** The ongoing notification. Like the alerts, it is dropped without the permission to post. */
    getCountdown: () => (canPost() ? state.countdown : null),
    listPendingAlerts: () => state.pendingAlerts,
    listFiredAlerts: (): readonly FiredAlert[] => state.firedAlerts,
  };

  return { service, controls, cancelAlarms };
}
