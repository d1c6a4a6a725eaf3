import { MINUTE_MS } from '../../src/constants/time';
import type { SystemClock, TimeFormat } from '../../src/services/SystemClock';
import type { Foreground } from './foreground';
import { createEmitter, type PhoneContext } from './PhoneContext';

const INITIAL_UPTIME_MS = 3 * 60 * MINUTE_MS;
const BOOT_DURATION_MS = 20_000;

/** Sunday, 10 January 2027, 09:41 in the default time zone. */
export const DEFAULT_NOW_MS = Date.UTC(2027, 0, 10, 9, 41);

const DEFAULT_TIME_FORMAT: TimeFormat = {
  is24Hour: true,
  locale: 'en-GB',
  timeZone: 'Europe/London',
};

export interface ClockOptions {
  nowMs?: number;
  timeFormat?: Partial<TimeFormat>;
}

/** Both clocks are offsets from `Date.now()`, so they advance with real time or with fake timers. */
export function createFakeSystemClock(
  context: PhoneContext,
  foreground: Foreground,
  { nowMs = DEFAULT_NOW_MS, timeFormat }: ClockOptions,
) {
  const changes = createEmitter();
  const state = context.createState('clock', {
    wallOffsetMs: nowMs - Date.now(),
    elapsedOffsetMs: INITIAL_UPTIME_MS - Date.now(),
    bootCount: 1,
    timeFormat: { ...DEFAULT_TIME_FORMAT, ...timeFormat },
  });

  const getNowMs = () => Date.now() + state.wallOffsetMs;
  const getElapsedMs = () => Date.now() + state.elapsedOffsetMs;

  function updateClock(update: Partial<typeof state>): void {
    context.updateState(state, update);
    changes.emit();
  }

  function subscribe(listener: () => void) {
    let tickTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleTick(): void {
      clearTimeout(tickTimer);
      if (foreground.isForeground()) {
        tickTimer = setTimeout(notifyListener, MINUTE_MS - (getNowMs() % MINUTE_MS));
      }
    }

    function notifyListener(): void {
      scheduleTick();
      listener();
    }

    const subscriptions = [changes.subscribe(notifyListener), foreground.subscribe(scheduleTick)];
    scheduleTick();
    return () => {
      clearTimeout(tickTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  const service: SystemClock = {
    getNowMs,
    getMonotonicTime: () => ({ elapsedMs: getElapsedMs(), bootCount: state.bootCount }),
    getTimeFormat: () => state.timeFormat,
    subscribe,
  };

  const controls = {
    getNowMs,
    getElapsedMs,
    getTimeFormat: () => state.timeFormat,

    /** Changes the wall clock only, as the user can in Android's settings. */
    setWallClock: (timeMs: number) => updateClock({ wallOffsetMs: timeMs - Date.now() }),
    shiftWallClock: (deltaMs: number) =>
      updateClock({ wallOffsetMs: state.wallOffsetMs + deltaMs }),

    /** Advances both clocks without running JavaScript timers, as deep sleep does. */
    skipTime: (durationMs: number) =>
      updateClock({
        wallOffsetMs: state.wallOffsetMs + durationMs,
        elapsedOffsetMs: state.elapsedOffsetMs + durationMs,
      }),

    setTimeFormat: (update: Partial<TimeFormat>) =>
      updateClock({ timeFormat: { ...state.timeFormat, ...update } }),
  };

  function resetMonotonicClock(): void {
    updateClock({ elapsedOffsetMs: BOOT_DURATION_MS - Date.now(), bootCount: state.bootCount + 1 });
  }

  return { service, controls, subscribeToAdjustments: changes.subscribe, resetMonotonicClock };
}

export type FakeSystemClock = ReturnType<typeof createFakeSystemClock>;
