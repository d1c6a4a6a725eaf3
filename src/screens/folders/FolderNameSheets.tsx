import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '../../components/TextPromptSheet';
import { MAX_FOLDER_NAME_LENGTH } from '../../features/folders/folder';
import { selectFolder } from '../../features/folders/foldersSelectors';
import { createFolder, moveAppToFolder, renameFolder } from '../../features/folders/foldersThunks';
import { CodeBadge } from '../../features/library/CodeBadge';
import { routeOpened } from '../../features/navigation/navigationSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';

type FolderNameSheetProps = Omit<
  ComponentProps<typeof TextPromptSheet>,
  'fieldLabel' | 'maxLength'
>;

function FolderNameSheet(props: FolderNameSheetProps) {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      fieldLabel={t('common.name')}
      maxLength={MAX_FOLDER_NAME_LENGTH}
      renderTrailing={(text) => <CodeBadge label={text} />}
      {...props}
    />
  );
}

/** `appId` is the app to put in the new folder. Without one, the folder's editor opens. */
export function NewFolderSheet({ appId }: { appId: string | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();

  const handleSubmit = async (name: string) => {
    const folderId = await dispatch(createFolder(name));
    if (!folderId) return;
    close();
    if (appId) await dispatch(moveAppToFolder(appId, folderId));
    else dispatch(routeOpened({ name: 'folderEditor', folderId }));
  };

  return (
    <FolderNameSheet
      title={t('folders.new')}
      initialText=""
      submitLabel={t('folders.create')}
      onSubmit={handleSubmit}
    />
  );
}

export function RenameFolderSheet({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const name = useAppSelector((state) => selectFolder(state, folderId)?.name ?? '');

  const handleSubmit = async (newName: string) => {
    if (await dispatch(renameFolder(folderId, newName))) close();
  };

  return <FolderNameSheet title={t('folders.rename')} initialText={name} onSubmit={handleSubmit} />;
}
