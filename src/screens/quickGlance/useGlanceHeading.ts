import { useTranslation } from 'react-i18next';

import { selectEssentialNotifications } from '../../features/notifications/notificationsSelectors';
import { selectNowMs, selectTimeFormat } from '../../features/system/systemSlice';
import { selectTodoGroups } from '../../features/todos/todosSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { getLocalHour } from '../../utils/dateTime';

function getDayPart(hour: number) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function useGlanceHeading() {
  const { t } = useTranslation();
  const nowMs = useAppSelector(selectNowMs);
  const { timeZone } = useAppSelector(selectTimeFormat);
  const notificationCount = useAppSelector(selectEssentialNotifications).length;
  const todoCount = useAppSelector(selectTodoGroups).today.filter(
    ({ completedOn }) => !completedOn,
  ).length;

  const getSummary = () => {
    const todos = todoCount > 0 ? t('glance.todoCount', { count: todoCount }) : t('glance.noTodos');
    const notifications = t('notifications.count', { count: notificationCount });
    if (notificationCount > 0) return t('glance.summary', { notifications, todos });
    return todoCount > 0 ? t('glance.todoSummary', { todos }) : t('glance.emptySummary');
  };

  return {
    title: t(`glance.greetings.${getDayPart(getLocalHour(nowMs, timeZone))}`),
    subtitle: getSummary(),
  };
}
