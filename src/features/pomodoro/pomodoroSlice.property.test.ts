import fc from 'fast-check';

import { SECOND_MS } from '../../constants/time';
import { clockUpdated } from '../../store/events';
import { getPosition, getRemainingMs, isRunning, type TimerControl } from './pomodoroMachine';
import {
  DEFAULT_POMODORO_SETTINGS,
  pomodoroStateSchema,
  type PomodoroSettings,
  type PomodoroState,
  type TimedPhase,
} from './pomodoroSchemas';
import { pomodoroSlice, timerControlled, timerSettingsChanged } from './pomodoroSlice';

type TimerEvent =
  | { type: 'control'; control: TimerControl }
  | { type: 'settings'; settings: PomodoroSettings }
  | { type: 'timeJump'; durationSec: number }
  | { type: 'clockTick' }
  | { type: 'kill' };

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };
const TIME_FORMAT = { is24Hour: true, locale: 'en', timeZone: 'UTC' };

const minutesArbitrary = fc.integer({ min: 1, max: 4 });
const eventsArbitrary = fc.array(
  fc.oneof(
    fc.record({
      type: fc.constant('control'),
      control: fc.constantFrom('start', 'start', 'start', 'pause', 'skip', 'skip', 'reset'),
    }),
    fc.record({
      type: fc.constant('settings'),
      settings: fc.record({
        focusMin: minutesArbitrary,
        shortBreakMin: minutesArbitrary,
        longBreakMin: minutesArbitrary,
        rounds: fc.integer({ min: 1, max: 4 }),
      }),
    }),
    fc.record({
      type: fc.constant('timeJump'),
      // Whole minutes land exactly on phase ends.
      durationSec: fc.oneof(
        fc.nat(2000),
        fc.nat(6).map((minutes) => minutes * 60),
      ),
    }),
    fc.record({ type: fc.constantFrom('clockTick', 'kill') }),
  ),
  { maxLength: 40, size: 'max' },
) as fc.Arbitrary<TimerEvent[]>;

/** An uninterrupted run: it counts down each second, and shares no code with the reducer. */
class ReferenceTimer {
  settings = DEFAULT_POMODORO_SETTINGS;
  mode: 'idle' | 'running' | 'paused' = 'idle';
  phase: TimedPhase = 'focus';
  round = 1;
  remainingSec = this.settings.focusMin * 60;
  hasPhaseBegun = false;

  enterPhase(phase: TimedPhase, round: number): void {
    this.phase = phase;
    this.round = round;
    this.remainingSec = this.settings[`${phase}Min`] * 60;
    this.hasPhaseBegun = false;
  }

  enterNextPhase(): void {
    if (this.phase === 'focus') {
      this.enterPhase(this.round < this.settings.rounds ? 'shortBreak' : 'longBreak', this.round);
    } else if (this.phase === 'shortBreak') {
      this.enterPhase('focus', this.round + 1);
    } else {
      this.enterPhase('focus', 1);
      this.mode = 'paused';
    }
  }

  countDown(durationSec: number): void {
    for (let second = 0; second < durationSec && this.mode === 'running'; second++) {
      this.hasPhaseBegun = true;
      if (--this.remainingSec === 0) this.enterNextPhase();
    }
  }

  applyControl(control: TimerControl): void {
    if (control === 'start') this.mode = 'running';
    if (control === 'pause' && this.mode === 'running') this.mode = 'paused';
    if (control === 'skip' && this.mode !== 'idle') this.enterNextPhase();
    if (control === 'reset') {
      this.mode = 'idle';
      this.enterPhase('focus', 1);
    }
  }

  applySettings(settings: PomodoroSettings): void {
    this.settings = settings;
    if (this.mode !== 'running' && !this.hasPhaseBegun) this.enterPhase(this.phase, this.round);
  }
}

function tickClock(state: PomodoroState, nowMs: number): PomodoroState {
  return pomodoroSlice.reducer(state, clockUpdated({ nowMs, timeFormat: TIME_FORMAT }));
}

/** A time jump dispatches nothing, as when the process is dead or asleep. */
function reduceEvent(state: PomodoroState, event: TimerEvent, nowMs: number): PomodoroState {
  switch (event.type) {
    case 'control':
      return pomodoroSlice.reducer(state, timerControlled({ control: event.control, nowMs }));
    case 'settings':
      return pomodoroSlice.reducer(
        state,
        timerSettingsChanged({ settings: event.settings, nowMs }),
      );
    case 'clockTick':
      return tickClock(state, nowMs);
    case 'kill':
      return pomodoroStateSchema.parse(JSON.parse(JSON.stringify(state)));
    case 'timeJump':
      return state;
  }
}

function describeState({ session, settings }: PomodoroState, nowMs: number) {
  const { phase, round } = getPosition(session, settings);
  const remainingSec = getRemainingMs(session, settings, nowMs) / SECOND_MS;
  return { mode: isRunning(session) ? 'running' : session.phase, phase, round, remainingSec };
}

test('any sequence of controls, settings, kills and time jumps gives the state of an uninterrupted run', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const reference = new ReferenceTimer();
      let state = pomodoroSlice.getInitialState();
      let nowMs = 0;

      for (const event of events) {
        if (event.type === 'control') reference.applyControl(event.control);
        if (event.type === 'settings') reference.applySettings(event.settings);
        if (event.type === 'timeJump') {
          reference.countDown(event.durationSec);
          nowMs += event.durationSec * SECOND_MS;
        }
        state = reduceEvent(state, event, nowMs);

        const { mode, phase, round, remainingSec } = reference;
        expect(describeState(tickClock(state, nowMs), nowMs)).toEqual({
          mode,
          phase,
          round,
          remainingSec,
        });
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('under a clock that moves in either direction, the state stays valid and within its phase', () => {
  const clockOffsetsArbitrary = fc.infiniteStream(fc.integer({ min: -600_000, max: 600_000 }));
  fc.assert(
    fc.property(eventsArbitrary, clockOffsetsArbitrary, (events, clockOffsets) => {
      let state = pomodoroSlice.getInitialState();
      let nowMs = 0;

      for (const event of events) {
        nowMs += clockOffsets.next().value as number;
        state = tickClock(reduceEvent(state, event, nowMs), nowMs);

        const { remainingSec } = describeState(state, nowMs);
        expect(pomodoroStateSchema.safeParse(state).success).toBe(true);
        expect(remainingSec).toBeGreaterThan(0);
        expect(remainingSec).toBeLessThanOrEqual(
          getPosition(state.session, state.settings).durationSec,
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});
