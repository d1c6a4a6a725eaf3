import { MINUTE_MS } from '../../constants/time';
import {
  advanceSession,
  applyControl,
  applySettings,
  getPosition,
  getRemainingMs,
  getRoundCount,
  listRemainingPhases,
  type TimerControl,
} from './pomodoroMachine';
import {
  DEFAULT_POMODORO_SETTINGS as SETTINGS,
  pomodoroSettingsSchema,
  type PomodoroSession,
} from './pomodoroSchemas';

const IDLE: PomodoroSession = { phase: 'idle' };
const STARTED = applyControl(IDLE, SETTINGS, 'start', 0);
const CYCLE_MINUTES = 4 * 25 + 3 * 5 + 15;

const advanceToMinute = (minute: number) => advanceSession(STARTED, SETTINGS, minute * MINUTE_MS);
const controlAtMinute = (session: PomodoroSession, control: TimerControl, minute: number) =>
  applyControl(session, SETTINGS, control, minute * MINUTE_MS);

describe('phases', () => {
  test('the default cycle is four 25-minute rounds, 5-minute breaks and a 15-minute long break', () => {
    const phases = listRemainingPhases(STARTED, SETTINGS);

    expect(phases.map(({ phase, round, endsAt }) => [phase, round, endsAt / MINUTE_MS])).toEqual([
      ['focus', 1, 25],
      ['shortBreak', 1, 30],
      ['focus', 2, 55],
      ['shortBreak', 2, 60],
      ['focus', 3, 85],
      ['shortBreak', 3, 90],
      ['focus', 4, 115],
      ['longBreak', 4, CYCLE_MINUTES],
    ]);
  });

  test('a cycle of one round has no short break', () => {
    const phases = listRemainingPhases(STARTED, { ...SETTINGS, rounds: 1 });

    expect(phases.map(({ phase }) => phase)).toEqual(['focus', 'longBreak']);
  });

  test('a phase ends exactly at endsAt', () => {
    expect(advanceSession(STARTED, SETTINGS, 25 * MINUTE_MS - 1)).toBe(STARTED);
    expect(advanceToMinute(25).phase).toBe('shortBreak');
  });

  test.each([CYCLE_MINUTES, 100_000])(
    'at minute %i the timer waits, paused, at round 1',
    (minute) => {
      expect(advanceToMinute(minute)).toMatchObject({
        phase: 'paused',
        pausedPhase: 'focus',
        round: 1,
        remainingSec: 25 * 60,
      });
    },
  );

  test('a clock that is set back leaves no more time than the phase has', () => {
    expect(getRemainingMs(advanceToMinute(-600), SETTINGS, -600 * MINUTE_MS)).toBe(25 * MINUTE_MS);
  });
});

describe('controls', () => {
  test.each([
    [10, 'focus', 15],
    [26, 'shortBreak', 4],
    [120, 'longBreak', 10],
  ])(
    'a pause at minute %i stores %s, which resumes with %i minutes',
    (minute, phase, remainingMinutes) => {
      const paused = controlAtMinute(STARTED, 'pause', minute);

      expect(paused).toMatchObject({ phase: 'paused', pausedPhase: phase });
      expect(controlAtMinute(paused, 'start', 1000)).toMatchObject({
        phase,
        endsAt: (1000 + remainingMinutes) * MINUTE_MS,
      });
    },
  );

  test('skip starts the next phase at its full length', () => {
    expect(controlAtMinute(STARTED, 'skip', 10)).toMatchObject({
      phase: 'shortBreak',
      endsAt: 15 * MINUTE_MS,
    });
  });

  test('skip leaves a paused timer paused', () => {
    const paused = controlAtMinute(STARTED, 'pause', 10);

    expect(controlAtMinute(paused, 'skip', 11)).toMatchObject({
      phase: 'paused',
      pausedPhase: 'shortBreak',
    });
  });

  test('start does not restart a running phase', () => {
    expect(controlAtMinute(STARTED, 'start', 10)).toBe(STARTED);
  });

  test.each(['pause', 'skip', 'reset'] as const)('%s leaves an idle timer idle', (control) => {
    expect(controlAtMinute(IDLE, control, 0)).toEqual(IDLE);
  });
});

describe('settings', () => {
  const LONGER_FOCUS = { ...SETTINGS, focusMin: 50 };

  test('a phase that has begun keeps its length, running or paused', () => {
    const paused = controlAtMinute(STARTED, 'pause', 10);

    expect(applySettings(STARTED, LONGER_FOCUS)).toBe(STARTED);
    expect(applySettings(paused, LONGER_FOCUS)).toBe(paused);
  });

  test('the focus phase that waits after a cycle takes the new length', () => {
    const session = applySettings(advanceToMinute(CYCLE_MINUTES), LONGER_FOCUS);

    expect(getRemainingMs(session, LONGER_FOCUS, 0)).toBe(50 * MINUTE_MS);
  });

  test('lowering rounds below the current round makes the current round the last', () => {
    const settings = { ...SETTINGS, rounds: 2 };
    const thirdRound = advanceToMinute(61);

    expect(getRoundCount(getPosition(thirdRound, settings), settings)).toBe(3);
    expect(listRemainingPhases(thirdRound, settings).map(({ phase }) => phase)).toEqual([
      'focus',
      'longBreak',
    ]);
  });

  test.each([
    [{ focusMin: 1, shortBreakMin: 1, longBreakMin: 1, rounds: 1 }, true],
    [{ focusMin: 120, shortBreakMin: 120, longBreakMin: 120, rounds: 12 }, true],
    [{ focusMin: 0 }, false],
    [{ shortBreakMin: 121 }, false],
    [{ longBreakMin: 2.5 }, false],
    [{ rounds: 0 }, false],
    [{ rounds: 13 }, false],
  ])('%j is valid: %s', (fields, isValid) => {
    expect(pomodoroSettingsSchema.safeParse({ ...SETTINGS, ...fields }).success).toBe(isValid);
  });
});
