import { useCallback } from 'react';

import { useScheduledValue } from '../../hooks/useScheduledValue';
import { useServices } from '../../hooks/useServices';
import type { MediaSession } from '../../services/MediaSessions';
import type { LyricLine } from './parseLrc';
import { getLyricCue } from './playback';

/** The index of the line being sung, or -1. */
export function useLyricIndex(lines: readonly LyricLine[], session: MediaSession): number {
  const { clock } = useServices();
  return useScheduledValue(
    useCallback(
      () => getLyricCue(lines, session, clock.getMonotonicTime().elapsedMs),
      [clock, lines, session],
    ),
  );
}
