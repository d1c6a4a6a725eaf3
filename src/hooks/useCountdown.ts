import { useCallback } from 'react';

import { SECOND_MS } from '../constants/time';
import { useScheduledValue } from './useScheduledValue';

/** The remaining whole seconds, rounded up. `getRemainingMs` must be memoised. */
export function useCountdown(getRemainingMs: () => number): number {
  return useScheduledValue(
    useCallback(() => {
      const remainingMs = getRemainingMs();
      if (remainingMs <= 0) return { value: 0, msUntilChange: null };
      return {
        value: Math.ceil(remainingMs / SECOND_MS),
        msUntilChange: remainingMs % SECOND_MS || SECOND_MS,
      };
    }, [getRemainingMs]),
  );
}
