import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { resetUsage } from '../../features/library/libraryChanges';
import { toastShown } from '../../features/toast/toastSlice';
import { useAppDispatch } from '../../hooks/useAppStore';

export function ResetUsageSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const handleConfirm = async () => {
    if (await dispatch(resetUsage()))
      dispatch(toastShown({ message: t('settings.resetUsage.done') }));
  };

  return (
    <ConfirmationSheet
      title={t('settings.resetUsage.title')}
      message={t('settings.resetUsage.message')}
      confirmLabel={t('settings.resetUsage.confirm')}
      isDestructive
      onConfirm={() => void handleConfirm()}
    />
  );
}
