import { useTranslation } from 'react-i18next';

import { selectTimeFormat, selectToday } from '../../features/system/systemSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import type { LocalDate } from '../../services/DatePicker';
import { formatLocalDate, getDayDifference } from '../../utils/dateTime';

export function useDueDateText(dueDate: LocalDate): string {
  const { t } = useTranslation();
  const { locale } = useAppSelector(selectTimeFormat);
  const dayOffset = getDayDifference(useAppSelector(selectToday), dueDate);
  if (dayOffset === -1) return t('todos.yesterday');
  if (dayOffset === 0) return t('todos.today');
  if (dayOffset === 1) return t('todos.tomorrow');
  return formatLocalDate(dueDate, locale);
}
