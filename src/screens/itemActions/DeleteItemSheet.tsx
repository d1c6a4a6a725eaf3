import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { deleteItem } from '../../features/library/libraryChanges';
import { selectVisibleItem } from '../../features/library/librarySelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';

/** Confirms the deletion of a shortcut or a folder. */
export function DeleteItemSheet({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const item = useAppSelector((state) => selectVisibleItem(state, itemId));
  if (!item) return <SelfClosingLayer />;

  const section = item.kind === 'folder' ? 'folders' : 'shortcuts';
  return (
    <ConfirmationSheet
      title={t('common.deleteQuestion', { name: item.label })}
      message={t(`${section}.deleteMessage`)}
      confirmLabel={t(`${section}.delete`)}
      isDestructive
      onConfirm={() => void dispatch(deleteItem(itemId))}
    />
  );
}
