import { MINUTE_MS } from '../../constants/time';
import type { MonotonicTime } from '../../services/SystemClock';

export const ATTEMPTS_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = MINUTE_MS;
const MAX_LOCKOUT_MS = 30 * MINUTE_MS;

export interface FailureRecord {
  failedAttempts: number;
  /** On the monotonic clock, which the user cannot change. Null once its lockout has ended. */
  lastFailureAt: MonotonicTime | null;
}

export const NO_FAILURES: FailureRecord = { failedAttempts: 0, lastFailureAt: null };

export function getLockoutDurationMs(failedAttempts: number): number {
  if (failedAttempts < ATTEMPTS_BEFORE_LOCKOUT) return 0;
  const doublingCount = failedAttempts - ATTEMPTS_BEFORE_LOCKOUT;
  return Math.min(FIRST_LOCKOUT_MS * 2 ** doublingCount, MAX_LOCKOUT_MS);
}

/** True from the failure that starts a lockout until the end of that lockout is stored. */
export function hasStoredLockout({ failedAttempts, lastFailureAt }: FailureRecord): boolean {
  return lastFailureAt !== null && failedAttempts >= ATTEMPTS_BEFORE_LOCKOUT;
}

export function getLockoutRemainingMs(record: FailureRecord, now: MonotonicTime): number {
  const { failedAttempts, lastFailureAt } = record;
  if (!lastFailureAt) return 0;
  // A clock that went backwards reveals a reboot on a phone that does not count boots.
  const isSameBoot =
    lastFailureAt.bootCount === now.bootCount && lastFailureAt.elapsedMs <= now.elapsedMs;
  // After a reboot, only the time since boot is known to have passed.
  const startMs = isSameBoot ? lastFailureAt.elapsedMs : 0;
  return Math.max(0, getLockoutDurationMs(failedAttempts) - (now.elapsedMs - startMs));
}
