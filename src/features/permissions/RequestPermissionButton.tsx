import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { PermissionName } from '../../services/Permissions';
import { requestPermission } from './permissionsThunks';

export function RequestPermissionButton({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t(`permissions.${name}.action`)}
      onPress={() => void dispatch(requestPermission(name))}
    />
  );
}
