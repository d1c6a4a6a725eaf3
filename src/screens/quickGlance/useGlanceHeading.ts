import { useTranslation } from 'react-i18next';

import {
  selectEssentialNotifications,
  selectIsListenerConnected,
} from '../../features/notifications/notificationsSelectors';
import { selectNowMs, selectTimeFormat } from '../../features/system/systemSlice';
import { isCompleted } from '../../features/todos/todo';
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
  const isListenerConnected = useAppSelector(selectIsListenerConnected);
  const { today } = useAppSelector(selectTodoGroups);
  const todoCount = today.filter((todo) => !isCompleted(todo)).length;

  const getSummary = () => {
    const todos = todoCount > 0 ? t('glance.todoCount', { count: todoCount }) : t('glance.noTodos');
    const notifications = t('notifications.count', { count: notificationCount });
    if (notificationCount > 0) return t('glance.summary', { notifications, todos });
    if (todoCount > 0) return t('glance.todoSummary', { todos });
    return t(isListenerConnected ? 'glance.emptySummary' : 'glance.noTodosSummary');
  };

  return {
    title: t(`glance.greetings.${getDayPart(getLocalHour(nowMs, timeZone))}`),
    subtitle: getSummary(),
  };
}
