import { AppState } from 'react-native';

import type { TimerAlerts } from '../../services/TimerAlerts';
import { NativeLauncherWindow } from '../../specs/NativeLauncherWindow';
import { callNative } from '../callNative';
import { createTimerScheduler, type TimerScheduler } from './createTimerScheduler';
import { notifeeNotifier, registerNotifeeHandlers } from './notifeeNotifier';

let loadedScheduler: TimerScheduler | undefined;
let firstIdlePeriod: Promise<unknown> | undefined;

/** The first call evaluates notifee and registers its foreground service and event handlers. */
function loadScheduler(): TimerScheduler {
  if (!loadedScheduler) {
    const scheduler = createTimerScheduler(notifeeNotifier, () => Date.now());
    registerNotifeeHandlers((alert) => scheduler.handleAlertDelivery(alert));
    loadedScheduler = scheduler;
  }
  return loadedScheduler;
}

/**
 * Notifee starts headless tasks only while the launcher is not in the foreground. A start with an
 * activity therefore defers loading notifee, which keeps it out of the first frame.
 */
export function registerTimerTasks(): void {
  if (NativeLauncherWindow.hasActivity()) {
    AppState.addEventListener('change', (state) => {
      if (state !== 'active') loadScheduler();
    });
  } else {
    loadScheduler();
  }
}

/**
 * The first schedule is set while Home is about to render, so notifee loads once that work is done.
 * Unlike a timer, an idle callback also runs while the activity is paused.
 */
function runWithScheduler(operation: (scheduler: TimerScheduler) => Promise<void>): Promise<void> {
  const idlePeriod = (firstIdlePeriod ??= new Promise((resolve) => requestIdleCallback(resolve)));
  return callNative(() => idlePeriod.then(() => operation(loadScheduler())));
}

export const timerAlerts: TimerAlerts = {
  replaceSchedule: (schedule) =>
    runWithScheduler((scheduler) => scheduler.replaceSchedule(schedule)),
  clearSchedule: () => runWithScheduler((scheduler) => scheduler.clearSchedule()),
};
