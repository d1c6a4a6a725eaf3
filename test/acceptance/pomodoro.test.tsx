import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import type { RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { fillInput } from './support/forms';
import {
  listPendingAlertMinutes,
  renderDeskClock,
  renderRunningTimer,
  skipMinutes,
} from './support/pomodoro';

async function enterSetting(app: RenderedLauncher, label: string, text: string): Promise<void> {
  await app.pressButton('Timer settings');
  await fillInput(app, label, text);
}

describe('the desk clock', () => {
  test('counts down each second, with the phase, the round and the end time', async () => {
    const app = await renderRunningTimer();

    await app.advanceTime(3 * SECOND_MS);

    for (const text of ['24:57', 'Focus', 'Round 1 of 4', 'Ends at 10:06']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('moves to the break on the second, between two ticks of the system clock', async () => {
    const app = await renderDeskClock();
    await app.advanceTime(20 * SECOND_MS);
    await app.pressButton('Start timer');
    await app.runAction(() => app.phone.clock.skipTime(25 * MINUTE_MS - SECOND_MS));

    await app.advanceTime(SECOND_MS);

    expect(screen.getByText('Short break')).toBeOnTheScreen();
    expect(screen.getByText('05:00')).toBeOnTheScreen();
  });

  test('shows the idle timer after a reset', async () => {
    const app = await renderRunningTimer();
    await skipMinutes(app, 40);

    await app.pressButton('Reset timer');

    for (const text of ['25:00', 'Ready when you are', 'Round 1 of 4']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('allows landscape only while it is open', async () => {
    const { phone, pressBack } = await renderDeskClock();
    expect(phone.window.getFlags().isLandscapeAllowed).toBe(true);

    await pressBack();

    expect(phone.window.getFlags().isLandscapeAllowed).toBe(false);
  });
});

describe('a process death', () => {
  test('acceptance check 7: 10 minutes left, a force stop and 2 minutes leave 8 minutes', async () => {
    const app = await renderRunningTimer();
    await skipMinutes(app, 15);
    expect(screen.getByText('10:00')).toBeOnTheScreen();

    await app.runAction(() => app.phone.forceStop());
    await app.advanceTime(2 * MINUTE_MS);
    await app.restartProcess();

    expect(screen.getByText('08:00')).toBeOnTheScreen();
  });

  test('that spans several phases resumes in the phase that is due', async () => {
    const app = await renderRunningTimer();

    await app.runAction(() => app.phone.killProcess());
    await app.advanceTime(67 * MINUTE_MS);
    await app.restartProcess();

    expect(screen.getByText('Focus · Round 3 of 4')).toBeOnTheScreen();
    expect(screen.getByText('18:00')).toBeOnTheScreen();
  });

  test('leaves a paused break as it was', async () => {
    const app = await renderRunningTimer();
    await skipMinutes(app, 27);
    await app.pressButton('Pause timer');

    await app.runAction(() => app.phone.reboot());
    await skipMinutes(app, 600);
    await app.restartProcess();
    await app.openRoute({ name: 'pomodoro' });

    for (const text of ['Short break', '03:00', 'Paused']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('a focus phase', () => {
  test('replaces the keypad on Home until it is paused', async () => {
    const app = await renderRunningTimer();
    await app.pressHome();
    expect(queryButton('Menu')).toBeNull();

    await app.pressButton('Pause timer');

    expect(queryButton('Menu')).toBeOnTheScreen();
  });

  test('hides the chip until the break', async () => {
    const app = await renderRunningTimer();
    await app.runAction(() =>
      app.phone.notifications.postNotification('Mail', { title: 'Invoice' }),
    );
    await app.pressHome();
    expect(queryButton('1 notification')).toBeNull();

    await app.pressButton('Skip phase');

    expect(queryButton('1 notification')).toBeOnTheScreen();
  });

  test('keeps the screen on, and a break does not', async () => {
    const app = await renderRunningTimer();
    expect(app.phone.window.getFlags().keepsScreenOn).toBe(true);

    await skipMinutes(app, 25);

    expect(app.phone.window.getFlags().keepsScreenOn).toBe(false);
  });

  test('runs no JavaScript timer in the background', async () => {
    const app = await renderRunningTimer();
    await app.runAction(() => app.phone.apps.switchToApp('Notes'));
    await app.advanceTime(5 * SECOND_MS);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await app.advanceTime(20 * MINUTE_MS);

    expect(setTimeoutSpy).not.toHaveBeenCalled();
    setTimeoutSpy.mockRestore();
  });
});

describe('the settings sheet', () => {
  test('applies a change from the next phase', async () => {
    const app = await renderRunningTimer();

    await enterSetting(app, 'Focus', '50');
    await app.pressButton('Save');

    expect(screen.getByText('25:00')).toBeOnTheScreen();
    expect(listPendingAlertMinutes(app).slice(0, 3)).toEqual([25, 30, 80]);
  });

  test('stores a stepped value for the next process', async () => {
    const app = await renderDeskClock();
    await app.pressButton('Timer settings');
    await app.pressButton('Increase Rounds');
    await app.pressButton('Save');

    await app.restartProcess();
    await app.openRoute({ name: 'pomodoro' });

    expect(screen.getByText('Round 1 of 5')).toBeOnTheScreen();
  });

  test.each([
    ['Focus', '', 120],
    ['Rounds', '13', 12],
  ])('stays open with an error when %s is "%s"', async (label, text, maximum) => {
    const app = await renderDeskClock();

    await enterSetting(app, label, text);
    await app.pressButton('Save');

    expect(screen.getByText(`Enter a whole number from 1 to ${maximum}`)).toBeOnTheScreen();
  });

  test('asks before Back discards an edit', async () => {
    const app = await renderDeskClock();
    await enterSetting(app, 'Focus', '50');

    await app.pressBack();

    expect(queryButton(/^Discard/)).toBeOnTheScreen();
  });
});

describe("Home's timer chip", () => {
  test('opens the desk clock during a break', async () => {
    const app = await renderRunningTimer();
    await app.pressHome();
    await skipMinutes(app, 26);

    await app.pressButton('Break');

    expect(screen.getByText('Short break')).toBeOnTheScreen();
  });

  test('is shown for a paused phase', async () => {
    const app = await renderRunningTimer();
    await app.pressHome();
    await skipMinutes(app, 1);

    await app.pressButton('Pause timer');

    expect(queryButton('Paused')).toBeOnTheScreen();
  });

  test('is not shown after the last break of a cycle', async () => {
    const app = await renderRunningTimer();
    await app.pressHome();

    await skipMinutes(app, 131);

    expect(queryButton('Paused')).toBeNull();
  });
});
