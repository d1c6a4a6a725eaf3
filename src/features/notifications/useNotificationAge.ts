import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../constants/time';
import { useScheduledValue } from '../../hooks/useScheduledValue';
import { useServices } from '../../hooks/useServices';
import { roundElapsedTime } from '../../utils/elapsedTime';

/** "now", "2 min", "1 h". It reads the clock, because the store's time is up to a minute old. */
export function useNotificationAge(postedAt: number): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const ageMinutes = useScheduledValue(
    useCallback(() => {
      const ageMs = Math.max(0, clock.getNowMs() - postedAt);
      return {
        value: Math.floor(ageMs / MINUTE_MS),
        msUntilChange: MINUTE_MS - (ageMs % MINUTE_MS),
      };
    }, [clock, postedAt]),
  );
  const { unit, count } = roundElapsedTime(ageMinutes * MINUTE_MS);
  return t(`notifications.age.${unit}`, { count });
}
