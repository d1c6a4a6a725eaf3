import type { TimerNotification, TimerSchedule } from '../../services/TimerAlerts';

export interface ScheduledAlert extends TimerNotification {
  id: string;
  nextCountdown: TimerNotification | null;
}

/** The notification operations that the scheduler needs. */
export interface TimerNotifier {
  createChannels(names: TimerSchedule['channelNames']): Promise<void>;
  listPendingAlertIds(): Promise<string[]>;
  cancelAlerts(ids: string[]): Promise<void>;
  scheduleAlert(alert: ScheduledAlert, isExact: boolean): Promise<void>;
  showCountdown(countdown: TimerNotification): Promise<void>;
  hideCountdown(): Promise<void>;
}
