import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { roundElapsedTime } from '../../utils/elapsedTime';
import { selectNowMs } from '../system/systemSlice';

/** "now", "2 min", "1 h". */
export function useNotificationAge(postedAt: number): string {
  const { t } = useTranslation();
  const { unit, count } = roundElapsedTime(useAppSelector(selectNowMs) - postedAt);
  return t(`notifications.age.${unit}`, { count });
}
