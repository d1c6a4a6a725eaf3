import { useCallback, useSyncExternalStore } from 'react';

import { useLayer } from './useLayer';

export interface ScheduledValue {
  value: number;
  /** Null when time alone will not change `value`. */
  msUntilChange: number | null;
}

/**
 * A number that depends on the time. One timer waits for its next change, and none runs while the
 * layer is not visible. `readValue` must be memoised.
 */
export function useScheduledValue(readValue: () => ScheduledValue): number {
  const { isVisible } = useLayer();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const scheduleUpdate = () => {
        const { msUntilChange } = readValue();
        notify();
        if (msUntilChange !== null) timer = setTimeout(scheduleUpdate, Math.ceil(msUntilChange));
      };
      if (isVisible) scheduleUpdate();
      return () => clearTimeout(timer);
    },
    [isVisible, readValue],
  );

  return useSyncExternalStore(subscribe, () => readValue().value);
}
