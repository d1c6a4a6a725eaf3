import type { TimerAlerts, TimerSchedule } from '../../services/TimerAlerts';
import { createNativeCallQueue } from '../nativeCallQueue';
import type { ScheduledAlert, TimerNotifier } from './TimerNotifier';

export interface TimerScheduler extends TimerAlerts {
  /** Moves the countdown to the next phase. Can run in a headless runtime that has no app state. */
  handleAlertDelivery(alert: ScheduledAlert): Promise<void>;
}

/** The app reschedules as a phase ends, which must not cancel that phase's alert before it fires. */
const DUE_ALERT_GRACE_MS = 5000;
/** Notifee rejects a trigger time that has passed by the time it is validated. */
const MIN_TRIGGER_LEAD_MS = 250;

/**
 * Notifee deletes a cancelled trigger asynchronously, which could delete a new one with the same
 * id. So the id includes the schedule's creation time.
 */
function createAlertId(endsAt: number, scheduledAt: number): string {
  return `${endsAt}:${scheduledAt}`;
}

function getAlertTime(alertId: string): number {
  return Number(alertId.split(':')[0]);
}

export function createTimerScheduler(
  notifier: TimerNotifier,
  getNowMs: () => number,
): TimerScheduler {
  const enqueue = createNativeCallQueue();
  // Null until this runtime sets a schedule. The pending alerts are then an earlier process's.
  let currentAlertIds: Set<string> | null = null;

  async function cancelPendingAlerts(): Promise<void> {
    const pendingIds = await notifier.listPendingAlertIds();
    const nowMs = getNowMs();
    const staleIds = pendingIds.filter((id) => {
      const overdueMs = nowMs - getAlertTime(id);
      return !(overdueMs >= 0 && overdueMs <= DUE_ALERT_GRACE_MS);
    });
    if (staleIds.length > 0) await notifier.cancelAlerts(staleIds);
  }

  async function replaceSchedule(schedule: TimerSchedule): Promise<void> {
    const scheduledAt = getNowMs();
    const alerts = schedule.alerts
      .filter(({ endsAt }) => endsAt > scheduledAt)
      .map((alert) => ({ ...alert, id: createAlertId(alert.endsAt, scheduledAt) }));
    currentAlertIds = new Set(alerts.map(({ id }) => id));

    await cancelPendingAlerts();
    await notifier.createChannels(schedule.channelNames);
    for (const alert of alerts) {
      const endsAt = Math.max(alert.endsAt, getNowMs() + MIN_TRIGGER_LEAD_MS);
      await notifier.scheduleAlert({ ...alert, endsAt }, schedule.isExact);
    }
    await notifier.showCountdown(schedule.countdown);
  }

  async function clearSchedule(): Promise<void> {
    currentAlertIds = new Set();
    await cancelPendingAlerts();
    await notifier.hideCountdown();
  }

  async function handleAlertDelivery({ id, nextCountdown }: ScheduledAlert): Promise<void> {
    if (currentAlertIds && !currentAlertIds.has(id)) return;
    if (!nextCountdown) {
      await notifier.hideCountdown();
    } else if (nextCountdown.endsAt > getNowMs()) {
      // An inexact alert can arrive after the next phase has ended too. That phase's alert follows.
      await notifier.showCountdown(nextCountdown);
    }
  }

  return {
    replaceSchedule: (schedule) => enqueue(() => replaceSchedule(schedule)),
    clearSchedule: () => enqueue(clearSchedule),
    handleAlertDelivery: (alert) => enqueue(() => handleAlertDelivery(alert)),
  };
}
