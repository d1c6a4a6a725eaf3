import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { resetVault } from '../../features/vault/resetVault';
import { useAppDispatch } from '../../hooks/useAppStore';

export function ResetVaultSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmationSheet
      title={t('vault.reset.title')}
      message={t('vault.reset.message')}
      confirmLabel={t('vault.reset.confirm')}
      isDestructive
      onConfirm={() => void dispatch(resetVault())}
    />
  );
}
