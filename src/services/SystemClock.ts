import type { Unsubscribe } from './Unsubscribe';

export interface TimeFormat {
  is24Hour: boolean;
  /** BCP 47 language tag. */
  locale: string;
  /** IANA time zone name. */
  timeZone: string;
}

export interface MonotonicTime {
  /** Time since boot, deep sleep included. Unaffected by changes of the wall clock. */
  elapsedMs: number;
  bootCount: number;
}

export interface SystemClock {
  getNowMs(): number;
  getMonotonicTime(): MonotonicTime;
  getTimeFormat(): TimeFormat;
  /**
   * Notifies at the start of each minute while the launcher is in the foreground, and at any time
   * when the wall clock or the time format is changed.
   */
  subscribe(listener: () => void): Unsubscribe;
}
