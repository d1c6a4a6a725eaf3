import type { TimerNotification, TimerSchedule } from '../../services/TimerAlerts';
import { createTimerScheduler } from './createTimerScheduler';
import type { ScheduledAlert, TimerNotifier } from './TimerNotifier';

const FOCUS = { title: 'Focus', body: 'Round 1', endsAt: 60_000 };
const BREAK = { title: 'Break', body: 'Round 1', endsAt: 120_000 };
const SCHEDULE: TimerSchedule = {
  countdown: FOCUS,
  alerts: [
    { ...FOCUS, nextCountdown: BREAK },
    { ...BREAK, nextCountdown: null },
  ],
  isExact: true,
  channelNames: { countdown: 'Countdown', alerts: 'Alerts' },
};

async function setUpRunningTimer() {
  const system = {
    nowMs: 0,
    alerts: [] as ScheduledAlert[],
    countdown: null as TimerNotification | null,
  };
  const notifier: TimerNotifier = {
    createChannels: async () => undefined,
    listPendingAlertIds: async () => system.alerts.map(({ id }) => id),
    cancelAlerts: async (ids) =>
      void (system.alerts = system.alerts.filter(({ id }) => !ids.includes(id))),
    scheduleAlert: async (alert) => void system.alerts.push(alert),
    showCountdown: async (countdown) => void (system.countdown = countdown),
    hideCountdown: async () => void (system.countdown = null),
  };
  const createScheduler = () => createTimerScheduler(notifier, () => system.nowMs);
  const scheduler = createScheduler();
  await scheduler.replaceSchedule(SCHEDULE);
  const [focusAlert, breakAlert] = system.alerts as [ScheduledAlert, ScheduledAlert];
  const listAlertTimes = () => system.alerts.map(({ endsAt }) => endsAt);
  return { system, scheduler, createScheduler, focusAlert, breakAlert, listAlertTimes };
}

test('a schedule shows its countdown and sets one alert for each phase end', async () => {
  const { system, listAlertTimes } = await setUpRunningTimer();
  expect(system.countdown).toEqual(FOCUS);
  expect(listAlertTimes()).toEqual([FOCUS.endsAt, BREAK.endsAt]);
});

test('rescheduling after a restart doubles no alert', async () => {
  const { system, createScheduler, listAlertTimes } = await setUpRunningTimer();
  system.nowMs = 1000;
  await createScheduler().replaceSchedule(SCHEDULE);
  expect(listAlertTimes()).toEqual([FOCUS.endsAt, BREAK.endsAt]);
});

test('clearing during a reschedule leaves no alert and no countdown', async () => {
  const { system, scheduler } = await setUpRunningTimer();
  await Promise.all([scheduler.replaceSchedule(SCHEDULE), scheduler.clearSchedule()]);
  expect(system).toMatchObject({ alerts: [], countdown: null });
});

test('rescheduling at a phase end keeps the alert that is about to fire', async () => {
  const { system, scheduler, listAlertTimes } = await setUpRunningTimer();
  system.nowMs = FOCUS.endsAt + 20;
  await scheduler.replaceSchedule({ ...SCHEDULE, countdown: BREAK });
  expect(listAlertTimes()).toEqual([FOCUS.endsAt, BREAK.endsAt]);
});

test('rescheduling cancels an alert that is long overdue', async () => {
  const { system, scheduler, listAlertTimes } = await setUpRunningTimer();
  system.nowMs = FOCUS.endsAt + 30_000;
  await scheduler.replaceSchedule({ ...SCHEDULE, countdown: BREAK });
  expect(listAlertTimes()).toEqual([BREAK.endsAt]);
});

test('an imminent alert is scheduled far enough ahead to be accepted', async () => {
  const { system, scheduler, listAlertTimes } = await setUpRunningTimer();
  system.nowMs = FOCUS.endsAt - 1;
  await scheduler.replaceSchedule(SCHEDULE);
  expect(listAlertTimes()[0]).toBeGreaterThan(system.nowMs + 100);
});

test('a delivery in a new process advances the countdown', async () => {
  const { system, createScheduler, focusAlert } = await setUpRunningTimer();
  system.nowMs = FOCUS.endsAt;
  await createScheduler().handleAlertDelivery(focusAlert);
  expect(system.countdown).toEqual(BREAK);
});

test('the last delivery hides the countdown', async () => {
  const { system, scheduler, breakAlert } = await setUpRunningTimer();
  await scheduler.handleAlertDelivery(breakAlert);
  expect(system.countdown).toBeNull();
});

test('a delivery from a cleared schedule shows no countdown', async () => {
  const { system, scheduler, focusAlert } = await setUpRunningTimer();
  await scheduler.clearSchedule();
  await scheduler.handleAlertDelivery(focusAlert);
  expect(system.countdown).toBeNull();
});

test('a late delivery does not show a countdown that has ended', async () => {
  const { system, scheduler, focusAlert, breakAlert } = await setUpRunningTimer();
  system.nowMs = BREAK.endsAt + 1;
  await scheduler.handleAlertDelivery(breakAlert);
  await scheduler.handleAlertDelivery(focusAlert);
  expect(system.countdown).toBeNull();
});
