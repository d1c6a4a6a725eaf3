import { SECOND_MS } from '../../constants/time';
import type {
  PomodoroSession,
  PomodoroSettings,
  RunningSession,
  TimedPhase,
} from './pomodoroSchemas';

export type TimerControl = 'start' | 'pause' | 'skip' | 'reset';

interface PhasePosition {
  phase: TimedPhase;
  round: number;
  durationSec: number;
}

const DURATION_FIELDS = {
  focus: 'focusMin',
  shortBreak: 'shortBreakMin',
  longBreak: 'longBreakMin',
} as const;

function createPosition(
  phase: TimedPhase,
  round: number,
  settings: PomodoroSettings,
): PhasePosition {
  return { phase, round, durationSec: settings[DURATION_FIELDS[phase]] * 60 };
}

function getNextPosition(
  { phase, round }: PhasePosition,
  settings: PomodoroSettings,
): PhasePosition {
  if (phase === 'longBreak') return createPosition('focus', 1, settings);
  if (phase === 'shortBreak') return createPosition('focus', round + 1, settings);
  return createPosition(round >= settings.rounds ? 'longBreak' : 'shortBreak', round, settings);
}

function createRunningSession(
  position: PhasePosition,
  fromMs: number,
  remainingSec: number,
): RunningSession {
  return { ...position, endsAt: fromMs + remainingSec * SECOND_MS };
}

function createPausedSession(
  { phase, ...progress }: PhasePosition,
  remainingSec: number,
): PomodoroSession {
  return { phase: 'paused', pausedPhase: phase, remainingSec, ...progress };
}

export function isRunning(session: PomodoroSession): session is RunningSession {
  return session.phase !== 'idle' && session.phase !== 'paused';
}

/** True when the timer waits at the first focus phase, as it does after the long break. */
export function isAtCycleStart(session: PomodoroSession): boolean {
  if (session.phase !== 'paused') return false;
  return (
    session.pausedPhase === 'focus' &&
    session.round === 1 &&
    session.remainingSec === session.durationSec
  );
}

/** The phase that is running, paused, or about to start. */
export function getPosition(session: PomodoroSession, settings: PomodoroSettings): PhasePosition {
  if (session.phase === 'idle') return createPosition('focus', 1, settings);
  const phase = session.phase === 'paused' ? session.pausedPhase : session.phase;
  return { phase, round: session.round, durationSec: session.durationSec };
}

export function getRemainingMs(
  session: PomodoroSession,
  settings: PomodoroSettings,
  nowMs: number,
) {
  if (isRunning(session)) return Math.max(0, session.endsAt - nowMs);
  if (session.phase === 'paused') return session.remainingSec * SECOND_MS;
  return getPosition(session, settings).durationSec * SECOND_MS;
}

/**
 * The session that follows when the current phase ends at `endMs`. After the long break the timer
 * waits, so that a forgotten one does not ring all night.
 */
function endPhase(
  session: PomodoroSession,
  settings: PomodoroSettings,
  endMs: number,
): PomodoroSession {
  const position = getPosition(session, settings);
  const next = getNextPosition(position, settings);
  return isRunning(session) && position.phase !== 'longBreak'
    ? createRunningSession(next, endMs, next.durationSec)
    : createPausedSession(next, next.durationSec);
}

/** Passes every phase end up to `nowMs`. Returns `session` itself if there is none. */
export function advanceSession(
  session: PomodoroSession,
  settings: PomodoroSettings,
  nowMs: number,
): PomodoroSession {
  if (!isRunning(session)) return session;
  if (session.endsAt <= nowMs) {
    return advanceSession(endPhase(session, settings, session.endsAt), settings, nowMs);
  }
  // A clock that was set back must not leave more time than the phase has.
  const latestEndMs = nowMs + session.durationSec * SECOND_MS;
  return session.endsAt > latestEndMs ? { ...session, endsAt: latestEndMs } : session;
}

export function applyControl(
  storedSession: PomodoroSession,
  settings: PomodoroSettings,
  control: TimerControl,
  nowMs: number,
): PomodoroSession {
  const session = advanceSession(storedSession, settings, nowMs);
  const position = getPosition(session, settings);
  const remainingSec = Math.ceil(getRemainingMs(session, settings, nowMs) / SECOND_MS);

  switch (control) {
    case 'start':
      return isRunning(session) ? session : createRunningSession(position, nowMs, remainingSec);
    case 'pause':
      return isRunning(session) ? createPausedSession(position, remainingSec) : session;
    case 'skip':
      return session.phase === 'idle' ? session : endPhase(session, settings, nowMs);
    case 'reset':
      return { phase: 'idle' };
  }
}

/** A phase that waits to begin takes its length from `settings`. One that has begun keeps its own. */
export function applySettings(
  session: PomodoroSession,
  settings: PomodoroSettings,
): PomodoroSession {
  if (session.phase !== 'paused' || session.remainingSec < session.durationSec) return session;
  const position = createPosition(session.pausedPhase, session.round, settings);
  return createPausedSession(position, position.durationSec);
}

/** `session` and the phases that follow it by themselves, up to the long break. */
export function listRemainingPhases(
  session: PomodoroSession,
  settings: PomodoroSettings,
): RunningSession[] {
  if (!isRunning(session)) return [];
  return [session, ...listRemainingPhases(endPhase(session, settings, session.endsAt), settings)];
}

/** Lowering `rounds` during a cycle can leave the current round above it. */
export function getRoundCount({ phase, round }: PhasePosition, settings: PomodoroSettings): number {
  return Math.max(settings.rounds, phase === 'shortBreak' ? round + 1 : round);
}
