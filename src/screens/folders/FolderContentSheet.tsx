import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { SheetHeader } from '../../components/SheetHeader';
import { Stack } from '../../components/Stack';
import { selectFolder, selectFolderApps } from '../../features/folders/foldersSelectors';
import { ItemTile } from '../../features/library/ItemTile';
import { createAppLibraryItem } from '../../features/library/libraryItem';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { useAppSelector } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/scales';

export function FolderContentSheet({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const folder = useAppSelector((state) => selectFolder(state, folderId));
  const apps = useAppSelector((state) => selectFolderApps(state, folderId));
  if (!folder) return <SelfClosingLayer />;

  return (
    <BottomSheet
      label={folder.name}
      hasOwnScrolling
      header={
        <SheetHeader
          title={folder.name}
          subtitle={t('common.appCount', { count: apps.length })}
          trailing={
            <IconButton
              icon={Pencil}
              label={t('folders.edit')}
              onPress={() => openRoute({ name: 'folderEditor', folderId })}
            />
          }
        />
      }
    >
      <FlatList
        data={apps}
        numColumns={4}
        contentContainerStyle={styles.grid}
        renderItem={({ item: app }) => <ItemTile item={createAppLibraryItem(app)} />}
        ListEmptyComponent={
          <Stack gap="lg">
            <AppText color="secondaryText" align="center">
              {t('folders.noApps')}
            </AppText>
            <AddButton
              label={t('folders.addApps')}
              onPress={() => openRoute({ name: 'folderAppPicker', folderId })}
            />
          </Stack>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
