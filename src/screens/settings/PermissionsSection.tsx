import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { PERMISSION_ICONS } from '../../features/permissions/permissionIcons';
import { selectIsGranted } from '../../features/permissions/permissionsSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { PERMISSION_NAMES, type PermissionName } from '../../services/Permissions';

function PermissionRow({ permission }: { permission: PermissionName }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const isGranted = useAppSelector((state) => selectIsGranted(state, permission));
  const hasLargeText = useHasLargeText();
  const title = t(`permissions.${permission}.name`);
  const status = isGranted ? t('common.on') : t('common.off');

  return (
    <ListRow
      aria-label={`${title}, ${status}`}
      icon={PERMISSION_ICONS[permission]}
      title={title}
      {...(hasLargeText ? { subtitle: status } : { value: status })}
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
