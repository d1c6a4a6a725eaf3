import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useOpenRoute } from '../navigation/useOpenRoute';

export function RestrictedSettingsLink() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <Button
      variant="quiet"
      label={t('permissions.restricted.link')}
      onPress={() => openRoute({ name: 'restrictedSettings' })}
    />
  );
}
