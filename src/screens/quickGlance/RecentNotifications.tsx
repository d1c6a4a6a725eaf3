import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { PackageIcon } from '../../features/apps/PackageIcon';
import { ROW_ICON_SIZE } from '../../features/library/ItemIcon';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { NotificationAccessCard } from '../../features/notifications/NotificationAccessCard';
import {
  selectGlanceNotifications,
  selectIsListenerConnected,
  selectPostingAppName,
} from '../../features/notifications/notificationsSelectors';
import { openNotification } from '../../features/notifications/notificationsThunks';
import { useNotificationAge } from '../../features/notifications/useNotificationAge';
import { selectHasNotificationAccess } from '../../features/permissions/permissionsSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { PostedNotification } from '../../services/NotificationListener';

function RecentRow({ notification }: { notification: PostedNotification }) {
  const dispatch = useAppDispatch();
  const appName = useAppSelector((state) => selectPostingAppName(state, notification));
  const { title, text, postedAt } = notification;
  const age = useNotificationAge(postedAt);
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      title={title || text || appName}
      subtitle={appName}
      value={age}
      maxLines={hasLargeText ? 2 : 1}
      leading={<PackageIcon packageRef={notification} size={ROW_ICON_SIZE} />}
      onPress={() => void dispatch(openNotification(notification))}
    />
  );
}

export function RecentNotifications() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const hasAccess = useAppSelector(selectHasNotificationAccess);
  const isConnected = useAppSelector(selectIsListenerConnected);
  const notifications = useAppSelector(selectGlanceNotifications);

  return (
    <>
      <SectionHeader
        title={t('glance.recent')}
        trailing={
          hasAccess && (
            <Button
              variant="link"
              label={t('glance.seeAll')}
              onPress={() => openRoute({ name: 'notificationCenter' })}
            />
          )
        }
      />
      {hasAccess ? (
        <Card>
          {notifications.map((notification) => (
            <RecentRow key={notification.key} notification={notification} />
          ))}
          {notifications.length === 0 && (
            <ListRow
              color="secondaryText"
              title={t(isConnected ? 'glance.noNotifications' : 'glance.connecting')}
            />
          )}
        </Card>
      ) : (
        <NotificationAccessCard />
      )}
    </>
  );
}
