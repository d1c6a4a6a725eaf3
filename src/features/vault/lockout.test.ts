import { HOUR_MS } from '../../constants/time';
import { getLockoutDurationMs, getLockoutRemainingMs, NO_FAILURES } from './lockout';

const FIFTH_FAILURE = { failedAttempts: 5, lastFailureAt: { elapsedMs: HOUR_MS, bootCount: 7 } };

test.each([
  [0, 0],
  [4, 0],
  [5, 60],
  [6, 120],
  [9, 960],
  [10, 1800],
  [5000, 1800],
])('%i failed attempts lock the vault for %i s', (failedAttempts, expectedSec) => {
  expect(getLockoutDurationMs(failedAttempts)).toBe(expectedSec * 1000);
});

test('there is no lockout without a failure', () => {
  expect(getLockoutRemainingMs(NO_FAILURES, { elapsedMs: 0, bootCount: 1 })).toBe(0);
});

test.each([
  ['counts from the last failure', HOUR_MS + 13_000, 7, 47_000],
  ['ends when its duration has passed', HOUR_MS + 60_000, 7, 0],
  ['counts from the boot after a reboot', 20_000, 8, 40_000],
  ['has ended long after a reboot', HOUR_MS, 8, 0],
  ['counts from the boot when the boot count does not advance', 20_000, 7, 40_000],
])('the lockout %s', (_name, elapsedMs, bootCount, expectedMs) => {
  expect(getLockoutRemainingMs(FIFTH_FAILURE, { elapsedMs, bootCount })).toBe(expectedMs);
});
