import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { PERMISSION_ICONS } from '../../features/permissions/permissionIcons';
import { selectIsGranted } from '../../features/permissions/permissionsSlice';
import { requestPermission } from '../../features/permissions/permissionsThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { PERMISSION_NAMES, type PermissionName } from '../../services/Permissions';
import { SPACING } from '../../theme/scales';

function PermissionRow({ permission }: { permission: PermissionName }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const isGranted = useAppSelector((state) => selectIsGranted(state, permission));
  const title = t(`permissions.${permission}.name`);
  const status = isGranted ? t('common.on') : t('common.off');

  return (
    <ListRow
      aria-label={`${title}, ${status}`}
      icon={PERMISSION_ICONS[permission]}
      title={title}
      value={status}
      trailing={isGranted && <Icon icon={Check} size={18} color="accent" />}
      hasChevron={!isGranted}
      onPress={() => openRoute({ name: 'permission', permission })}
    />
  );
}

export function PermissionsSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.permissions')} />
      <Card>
        {PERMISSION_NAMES.map((permission) => (
          <PermissionRow key={permission} permission={permission} />
        ))}
      </Card>
    </>
  );
}

export function DefaultHomeWarning() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDefaultHome = useAppSelector((state) => selectIsGranted(state, 'defaultHome'));
  if (isDefaultHome) return null;

  return (
    <View style={styles.warning}>
      <Card>
        <ListRow
          icon={House}
          color="warning"
          title={t('settings.notDefaultHome')}
          subtitle={t('permissions.defaultHome.action')}
          hasChevron
          onPress={() => void dispatch(requestPermission('defaultHome'))}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginBottom: SPACING.md },
});
