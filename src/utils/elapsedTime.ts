import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';

interface ElapsedTime {
  unit: 'now' | 'minute' | 'hour' | 'day';
  count: number;
}

/** Rounds `elapsedMs` down to its largest whole unit. */
export function roundElapsedTime(elapsedMs: number): ElapsedTime {
  if (elapsedMs >= DAY_MS) return { unit: 'day', count: Math.floor(elapsedMs / DAY_MS) };
  if (elapsedMs >= HOUR_MS) return { unit: 'hour', count: Math.floor(elapsedMs / HOUR_MS) };
  if (elapsedMs >= MINUTE_MS) return { unit: 'minute', count: Math.floor(elapsedMs / MINUTE_MS) };
  return { unit: 'now', count: 0 };
}
