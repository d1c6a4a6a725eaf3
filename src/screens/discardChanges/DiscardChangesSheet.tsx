import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { changesDiscarded } from '../../features/navigation/navigationSlice';
import { useAppDispatch } from '../../hooks/useAppStore';

export function DiscardChangesSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmationSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={() => dispatch(changesDiscarded())}
    />
  );
}
