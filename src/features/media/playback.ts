import type { ScheduledValue } from '../../hooks/useScheduledValue';
import type { MediaSession } from '../../services/MediaSessions';
import { clamp } from '../../utils/clamp';
import { findLineIndex } from './lyricPosition';
import type { LyricLine } from './parseLrc';

export function isPlaying({ playbackState }: MediaSession): boolean {
  return playbackState === 'playing' || playbackState === 'buffering';
}

function getCurrentSpeed({ playbackState, playbackSpeed }: MediaSession): number {
  return playbackState === 'playing' ? playbackSpeed : 0;
}

/** `elapsedMs` is the monotonic time. Returns null when the player reports no position. */
function getPositionMs(session: MediaSession, elapsedMs: number): number | null {
  if (session.positionMs === null) return null;
  const progressMs = (elapsedMs - session.positionUpdatedAtElapsedMs) * getCurrentSpeed(session);
  return clamp(session.positionMs + progressMs, 0, session.durationMs ?? Infinity);
}

/** The index of the current line, or -1, and the time until the next line starts. */
export function getLyricCue(
  lines: readonly LyricLine[],
  session: MediaSession,
  elapsedMs: number,
): ScheduledValue {
  const positionMs = getPositionMs(session, elapsedMs);
  if (positionMs === null) return { value: -1, msUntilChange: null };

  const index = findLineIndex(lines, positionMs);
  const nextTimeMs = lines[index + 1]?.timeMs;
  const speed = getCurrentSpeed(session);
  if (nextTimeMs === undefined || nextTimeMs > (session.durationMs ?? Infinity) || speed <= 0) {
    return { value: index, msUntilChange: null };
  }
  return { value: index, msUntilChange: (nextTimeMs - positionMs) / speed };
}
