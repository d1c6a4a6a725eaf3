import Folder from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AddButton } from '../../components/AddButton';
import { BottomSheet } from '../../components/BottomSheet';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { SheetHeader } from '../../components/SheetHeader';
import { Stack } from '../../components/Stack';
import { getAppName } from '../../features/apps/appEntry';
import { selectFolders } from '../../features/folders/foldersSelectors';
import { moveAppToFolder } from '../../features/folders/foldersThunks';
import { selectVisibleApp } from '../../features/library/librarySelectors';
import { routeReplaced } from '../../features/navigation/navigationSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';
import { SPACING } from '../../theme/scales';

export function FolderChooserSheet({ appId }: { appId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const app = useAppSelector((state) => selectVisibleApp(state, appId));
  const folders = useAppSelector(selectFolders);
  if (!app) return <SelfClosingLayer />;

  const title = t(app.folderId === null ? 'itemActions.addToFolder' : 'itemActions.changeFolder');
  const chooseFolder = async (folderId: string | null) => {
    if (await dispatch(moveAppToFolder(appId, folderId))) close();
  };

  return (
    <BottomSheet
      label={title}
      hasOwnScrolling
      header={<SheetHeader title={title} subtitle={getAppName(app)} />}
    >
      <FlatList
        data={folders}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<InlineMessage tone="info" text={t('folders.empty')} />}
        renderItem={({ item: { id, name } }) => (
          <RadioRow
            isFlush
            icon={Folder}
            title={name}
            maxLines={1}
            isChecked={id === app.folderId}
            onPress={() => void chooseFolder(id)}
          />
        )}
        ListFooterComponent={
          <>
            {app.folderId !== null && (
              <ListRow
                isFlush
                icon={FolderMinus}
                title={t('folders.removeFromFolder')}
                onPress={() => void chooseFolder(null)}
              />
            )}
            <Stack top="md">
              <AddButton
                label={t('folders.new')}
                onPress={() => dispatch(routeReplaced({ name: 'newFolder', appId }))}
              />
            </Stack>
          </>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 20, paddingBottom: SPACING.md },
});
