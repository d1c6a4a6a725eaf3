import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import {
  selectIsListenerConnected,
  selectNotificationGroups,
} from '../../features/notifications/notificationsSelectors';
import {
  dismissVisibleNotifications,
  refreshNotifications,
} from '../../features/notifications/notificationsThunks';
import { selectHasNotificationAccess } from '../../features/permissions/permissionsSlice';
import { RequestPermissionButton } from '../../features/permissions/RequestPermissionButton';
import { RestrictedSettingsLink } from '../../features/permissions/RestrictedSettingsLink';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { GroupHeader } from './GroupHeader';
import { NotificationRow } from './NotificationRow';

function NoNotifications() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectHasNotificationAccess);
  const isConnected = useAppSelector(selectIsListenerConnected);

  if (!hasAccess) {
    return (
      <EmptyState
        icon={BellOff}
        title={t('permissions.notificationAccess.title')}
        message={t('notifications.privacy')}
      />
    );
  }
  if (!isConnected) {
    return (
      <EmptyState
        icon={Unplug}
        title={t('notifications.connecting')}
        message={t('notifications.connectingHint')}
      >
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => void dispatch(refreshNotifications())}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Bell}
      title={t('notifications.emptyTitle')}
      message={t('notifications.empty')}
    />
  );
}

export function NotificationCenterScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectHasNotificationAccess);
  const groups = useAppSelector(selectNotificationGroups);
  const rows = useMemo(
    () =>
      groups.flatMap((group) =>
        group.map((notification, index) => ({ notification, index, count: group.length })),
      ),
    [groups],
  );

  return (
    <Screen
      headerAction={
        rows.some(({ notification }) => notification.isClearable) && (
          <Button
            variant="link"
            label={t('notifications.clearAll')}
            onPress={() => void dispatch(dismissVisibleNotifications())}
          />
        )
      }
      footer={
        !hasAccess && (
          <>
            <RestrictedSettingsLink />
            <RequestPermissionButton name="notificationAccess" />
          </>
        )
      }
    >
      <ScreenList
        title={t('menu.notificationCenter')}
        data={rows}
        keyExtractor={({ notification }) => notification.key}
        ListEmptyComponent={NoNotifications}
        renderItem={({ item: row }) => (
          <>
            {row.index === 0 && <GroupHeader notification={row.notification} count={row.count} />}
            <NotificationRow {...row} />
          </>
        )}
      />
    </Screen>
  );
}
