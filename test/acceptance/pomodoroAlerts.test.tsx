import { screen } from '@testing-library/react-native';

import { INEXACT_ALARM_DELAY_MS } from '../../dev/phone/timerAlerts.fake';
import { MINUTE_MS } from '../../src/constants/time';
import { queryButton } from './support/elements';
import {
  listFiredAlertMinutes,
  listPendingAlertMinutes,
  PHASE_END_MINUTES,
  renderDeskClock,
  renderRunningTimer,
  skipMinutes,
} from './support/pomodoro';

const NO_TIMER_GRANTS = { postNotifications: false, exactAlarms: false };

describe('phase-end alerts', () => {
  test('are on time with the screen off, and stop after the long break', async () => {
    const app = await renderRunningTimer();

    await app.runAction(() => app.phone.screenLock.setLocked(true));
    await app.advanceTime(600 * MINUTE_MS);

    expect(listFiredAlertMinutes(app)).toEqual(PHASE_END_MINUTES);
    expect(app.phone.timerAlerts.getCountdown()).toBeNull();
  });

  test('name what ended and what follows, and move the countdown notification on', async () => {
    const app = await renderRunningTimer();

    await skipMinutes(app, 25);

    expect(app.phone.timerAlerts.listFiredAlerts()).toMatchObject([
      { title: 'Focus is over', body: 'Take a 5 min break.' },
    ]);
    expect(app.phone.timerAlerts.getCountdown()).toMatchObject({
      title: 'Short break',
      body: 'Round 1 of 4',
    });
  });

  test('fire once each across restarts of the process', async () => {
    const app = await renderRunningTimer();

    for (const minutes of [10, 15, 40, 65]) {
      await skipMinutes(app, minutes);
      await app.restartProcess();
    }

    expect(listFiredAlertMinutes(app)).toEqual(PHASE_END_MINUTES);
  });

  test.each(['forceStop', 'reboot'] as const)('are scheduled again after %s', async (event) => {
    const app = await renderRunningTimer();
    await app.runAction(() => app.phone[event]());
    await skipMinutes(app, 40);

    await app.restartProcess();

    expect(listPendingAlertMinutes(app)).toEqual(PHASE_END_MINUTES.slice(2));
  });

  test.each(['Pause timer', 'Reset timer'])('are cancelled by "%s"', async (buttonName) => {
    const app = await renderRunningTimer();

    await app.pressButton(buttonName);

    expect(listPendingAlertMinutes(app)).toEqual([]);
    expect(app.phone.timerAlerts.getCountdown()).toBeNull();
  });

  test('move later by the length of a pause', async () => {
    const app = await renderRunningTimer();
    await app.pressButton('Pause timer');
    await skipMinutes(app, 7);

    await app.pressButton('Start timer');

    expect(listPendingAlertMinutes(app)).toEqual(PHASE_END_MINUTES.map((minute) => minute + 7));
  });

  test('move earlier after a skip, with none for the skipped phase', async () => {
    const app = await renderRunningTimer();
    await skipMinutes(app, 10);

    await app.pressButton('Skip phase');
    await skipMinutes(app, 200);

    expect(listFiredAlertMinutes(app)).toEqual(
      PHASE_END_MINUTES.slice(1).map((minute) => minute - 15),
    );
  });

  test('are cancelled at the next start if the process died before a pause cancelled them', async () => {
    const app = await renderRunningTimer();
    const resumeCalls = app.phone.faults.suspendCalls('timerAlerts.clearSchedule');
    await app.pressButton('Pause timer');
    await app.runAction(() => app.phone.killProcess());
    resumeCalls();

    await app.restartProcess();

    expect(listPendingAlertMinutes(app)).toEqual([]);
  });

  test('that could not be scheduled show a message, and are scheduled a minute later', async () => {
    const app = await renderDeskClock();
    app.phone.faults.failNextCall('timerAlerts.replaceSchedule');

    await app.pressButton('Start timer');
    expect(screen.getByText(/^Couldn't set the timer's alerts/)).toBeOnTheScreen();
    await skipMinutes(app, 1);

    expect(listPendingAlertMinutes(app)).toEqual(PHASE_END_MINUTES);
  });

  test('are not cancelled by the phase change when they are inexact', async () => {
    const app = await renderRunningTimer({ grants: { exactAlarms: false } });
    const delayMinutes = INEXACT_ALARM_DELAY_MS / MINUTE_MS;

    for (const minutes of [25, 105, delayMinutes]) await skipMinutes(app, minutes);

    expect(listFiredAlertMinutes(app)).toEqual(
      PHASE_END_MINUTES.map((minute) => minute + delayMinutes),
    );
  });
});

describe('permissions', () => {
  test('the first start asks for both, and granting them makes the alerts exact', async () => {
    const app = await renderRunningTimer({ grants: NO_TIMER_GRANTS });

    await app.answerDialog('allow');
    await app.pressButton('Allow alarms');
    await app.answerDialog('allow');
    await skipMinutes(app, 25);

    expect(listFiredAlertMinutes(app)).toEqual([25]);
  });

  test('a later start does not ask again', async () => {
    const app = await renderRunningTimer({ grants: NO_TIMER_GRANTS });
    await app.answerDialog('deny');
    await app.pressBack();

    await app.pressButton('Reset timer');
    await app.pressButton('Start timer');

    expect(app.phone.dialogs.getOpenDialog()).toBeNull();
    expect(queryButton('Pause timer')).toBeOnTheScreen();
  });

  test.each([
    ['deny', /^Alerts are silent/],
    ['allow', /^Alerts may be late/],
  ])(
    'with no exact alarms and notifications answered "%s", the running timer says %s',
    async (answer, warning) => {
      const app = await renderRunningTimer({ grants: NO_TIMER_GRANTS });

      await app.answerDialog(answer);
      await app.pressBack();
      await skipMinutes(app, 1);

      expect(screen.getByText('24:00')).toBeOnTheScreen();
      expect(queryButton(warning)).toBeOnTheScreen();
    },
  );
});
