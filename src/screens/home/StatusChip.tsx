import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { getPackageKey } from '../../features/apps/appEntry';
import { PackageIcon } from '../../features/apps/PackageIcon';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectUnmutedNotifications } from '../../features/notifications/notificationsSelectors';
import { selectHasNotificationAccess } from '../../features/permissions/permissionsSlice';
import { selectIsFocusRunning } from '../../features/pomodoro/pomodoroSlice';
import { selectStorageIssues } from '../../features/storage/storageSlice';
import { selectIsHiddenSetLost } from '../../features/vault/vaultSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { groupBy } from '../../utils/collections';
import { Chip } from './Chip';

const MAX_ICON_COUNT = 3;

function NotificationChip() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const hasAccess = useAppSelector(selectHasNotificationAccess);
  const notifications = useAppSelector(selectUnmutedNotifications);
  const handlePress = () => openRoute({ name: 'notificationCenter' });

  if (!hasAccess) {
    return (
      <Chip
        label={t('permissions.notificationAccess.title')}
        color="secondaryText"
        leading={<Icon icon={BellOff} size={16} color="secondaryText" />}
        onPress={handlePress}
      />
    );
  }
  if (notifications.length === 0) return null;

  const groups = [...groupBy(notifications, getPackageKey)].slice(0, MAX_ICON_COUNT);
  return (
    <Chip
      label={t('notifications.count', { count: notifications.length })}
      leading={
        <View style={styles.icons}>
          {groups.map(([packageKey, [notification]]) => (
            <PackageIcon key={packageKey} packageRef={notification} size={20} />
          ))}
        </View>
      }
      onPress={handlePress}
    />
  );
}

/** The one chip below the clock. A problem takes precedence over notifications. */
export function StatusChip() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const isHiddenSetLost = useAppSelector(selectIsHiddenSetLost);
  const hasStorageIssue = useAppSelector((state) => selectStorageIssues(state).length > 0);
  const isFocusRunning = useAppSelector(selectIsFocusRunning);

  if (isHiddenSetLost) {
    return (
      <Chip
        label={t('vault.lostSet.chip')}
        leading={<Icon icon={Lock} size={16} color="warning" />}
        onPress={() => openRoute({ name: 'passkey', intent: { type: 'openVault' } })}
      />
    );
  }
  if (hasStorageIssue) {
    return (
      <Chip
        label={t('storage.title')}
        leading={<Icon icon={CircleAlert} size={16} color="warning" />}
        onPress={() => openRoute({ name: 'storageIssues' })}
      />
    );
  }
  return isFocusRunning ? null : <NotificationChip />;
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', gap: 3 },
});
