import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { requestBackupOperation } from '../../features/backup/backupThunks';
import { useAppDispatch } from '../../hooks/useAppStore';

export function ExportWarningSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmationSheet
      title={t('backup.warning.title')}
      message={t('backup.warning.message')}
      confirmLabel={t('backup.warning.confirm')}
      onConfirm={() => void dispatch(requestBackupOperation('exportBackup'))}
    />
  );
}
