import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { PermissionExplainer } from '../../features/permissions/PermissionExplainer';
import { useLayer } from '../../hooks/useLayer';
import type { PermissionName } from '../../services/Permissions';

export function PermissionScreen({ permission }: { permission: PermissionName }) {
  const { t } = useTranslation();
  const { close } = useLayer();
  return (
    <Screen hasGlow>
      <PermissionExplainer name={permission} doneLabel={t('common.done')} onDone={close} />
    </Screen>
  );
}
