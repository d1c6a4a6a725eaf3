import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/scales';
import { RequestPermissionButton } from '../permissions/RequestPermissionButton';
import { RestrictedSettingsLink } from '../permissions/RestrictedSettingsLink';

/** The request for notification access, on a screen that has other content too. */
export function NotificationAccessCard() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <View style={styles.card}>
        <ListRow
          icon={hasLargeText ? undefined : BellOff}
          title={t('permissions.notificationAccess.title')}
          subtitle={t('notifications.privacy')}
        />
        <View style={styles.actions}>
          <RequestPermissionButton name="notificationAccess" />
          <RestrictedSettingsLink />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  actions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
