import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { setBiometricsAllowed } from '../../features/vault/biometricThunks';
import { useAppDispatch } from '../../hooks/useAppStore';

export function OfferBiometricsSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmationSheet
      title={t('backup.biometrics.title')}
      message={t('backup.biometrics.message')}
      confirmLabel={t('vault.biometrics.use')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => void dispatch(setBiometricsAllowed(true))}
    />
  );
}
