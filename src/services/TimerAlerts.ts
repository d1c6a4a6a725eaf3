export interface TimerNotification {
  title: string;
  body: string;
  endsAt: number;
}

export interface TimerSchedule {
  /** The ongoing notification of the foreground service, which counts down to `endsAt`. */
  countdown: TimerNotification;
  /**
   * One vibrating alert for each future phase end, in order. `nextCountdown` replaces the ongoing
   * notification at that time, since JavaScript may not be running then; null ends it.
   */
  alerts: readonly (TimerNotification & { nextCountdown: TimerNotification | null })[];
  /** False when exact alarms are not allowed. The alerts can then be minutes late. */
  isExact: boolean;
  channelNames: { countdown: string; alerts: string };
}

/** Calls run in order, one at a time. */
export interface TimerAlerts {
  /** Cancels every pending alert, then schedules `schedule`. */
  replaceSchedule(schedule: TimerSchedule): Promise<void>;
  /** Cancels every pending alert and stops the foreground service. */
  clearSchedule(): Promise<void>;
}
