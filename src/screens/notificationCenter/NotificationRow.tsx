import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SwipeToRemove } from '../../components/SwipeToRemove';
import {
  dismissNotifications,
  openNotification,
} from '../../features/notifications/notificationsThunks';
import { useNotificationAge } from '../../features/notifications/useNotificationAge';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { PostedNotification } from '../../services/NotificationListener';

interface NotificationRowProps {
  notification: PostedNotification;
  index: number;
  count: number;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  index,
  count,
}: NotificationRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const age = useNotificationAge(notification.postedAt);
  const { title, text, appLabel, isClearable } = notification;
  const handleDismiss = () => void dispatch(dismissNotifications([notification]));

  return (
    <CardSegment index={index} count={count}>
      <SwipeToRemove icon={X} isEnabled={isClearable} onRemove={handleDismiss}>
        <ListRow
          title={title || text || appLabel}
          subtitle={title && text}
          value={age}
          maxLines={2}
          accessibilityActions={
            isClearable ? [{ name: 'dismiss', label: t('notifications.dismiss') }] : []
          }
          onAccessibilityAction={handleDismiss}
          onPress={() => void dispatch(openNotification(notification))}
        />
      </SwipeToRemove>
    </CardSegment>
  );
});
